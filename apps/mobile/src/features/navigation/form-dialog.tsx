import { useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PresentationContext } from '@/ui/layout/screen';
import { makeStyles, useLayout } from '@/ui/theme/theme';
import { radius, size, space } from '@/ui/theme/tokens';

/** Named here, since the router must know before a screen's code has loaded. */
const FORM_ROUTES = [
  'alerts/[id]',
  'alerts/new',
  'compose',
  'event/edit',
  'logbook/[id]',
  'logbook/new',
  'poll/edit',
  'settings/email',
  'settings/password',
  'settings/profile',
  'spot/edit',
  'spot/new',
  'thread/edit',
  'tip/edit',
  'trip/edit',
];

/** A phone on its side is wide too, and has no height to spare. */
const LOW_WINDOW = 500;

/** In a browser, the screen that a form was opened from stays in sight behind it. */
export const presentationOf = (route: string, wide: boolean) =>
  wide && Platform.OS === 'web' && FORM_ROUTES.includes(route) ? 'transparentModal' : 'card';

export function useIsFormOpen() {
  const route = useSegments().join('/');
  return useLayout().wide && FORM_ROUTES.includes(route);
}

/** Makes a form a dialog on wide screens. Its views stay the same, so that turning a tablet loses no input. */
export function FormDialog({ route, children }: { route: string; children: ReactNode }) {
  const styles = useStyles();
  const { wide, desktop } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const gap = useWindowDimensions().height < LOW_WINDOW ? 0 : space.xxl;
  const isFormOpen = useIsFormOpen();
  if (!FORM_ROUTES.includes(route))
    return <PresentationContext value={isFormOpen ? 'covered' : 'page'}>{children}</PresentationContext>;

  const margins = {
    marginTop: top + gap,
    marginBottom: bottom + gap,
    // In the middle of the window, like the questions that open above it.
    marginRight: desktop ? size.sidebar : size.rail,
  };
  return (
    <KeyboardAvoidingView behavior="padding" enabled={wide} style={[styles.fill, wide && styles.stage]}>
      <View testID="form-dialog" style={wide ? [styles.dialog, margins] : styles.fill}>
        <PresentationContext value={wide ? 'dialog' : 'page'}>{children}</PresentationContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  stage: { alignItems: 'center', backgroundColor: colors.scrim },
  dialog: {
    width: size.form,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.bg,
  },
}));
