import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { makeStyles } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';

/** Five filters to a line. */
const SIDE_WIDTH = 372;
const LEAST_STAGE_WIDTH = 190;

/** In a window on its side, tools below the picture would leave it little room or none. */
export function useToolsBeside() {
  const { width, height } = useWindowDimensions();
  return width > height && width >= SIDE_WIDTH + LEAST_STAGE_WIDTH;
}

interface WorkbenchProps {
  stage: ReactNode;
  toolBar: ReactNode;
  /** The chosen tool. */
  children: ReactNode;
}

export function Workbench({ stage, toolBar, children }: WorkbenchProps) {
  const styles = useStyles();
  const beside = useToolsBeside();
  return (
    <View style={[styles.bench, beside && styles.row]}>
      {stage}
      <View style={beside && styles.side}>
        {beside && <View style={styles.barAbove}>{toolBar}</View>}
        <ScrollView
          style={!beside && styles.panelBelow}
          contentContainerStyle={[styles.tool, beside ? styles.toolBeside : styles.toolBelow]}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
        {!beside && <View style={styles.barBelow}>{toolBar}</View>}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bench: { flex: 1 },
  row: { flexDirection: 'row' },
  side: { width: SIDE_WIDTH },
  barAbove: { borderBottomWidth: 1, borderColor: colors.line },
  barBelow: { borderTopWidth: 1, borderColor: colors.line },
  // One height for all tools, so that the picture does not jump between them.
  panelBelow: { height: 196, flexGrow: 0, width: '100%', maxWidth: size.column + 80, alignSelf: 'center' },
  tool: { paddingHorizontal: space.gutter },
  toolBelow: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingVertical: space.sm },
  toolBeside: { gap: space.md, paddingVertical: space.lg },
}));
