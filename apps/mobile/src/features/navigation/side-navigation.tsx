import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/ui/controls/button';
import { HStack } from '@/ui/layout/stack';
import { Logo } from '@/ui/pictures/logo';
import { Text } from '@/ui/text/text';
import { makeStyles, useLayout } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { ComposeButton } from './compose-button';
import { useIsFormOpen } from './form-dialog';
import { TabLink } from './tab-link';
import { openTab, TABS, type Tab } from './tabs';
import { useTexts } from './texts';

/** The icon rail, or on a desktop the sidebar. It stands beside every screen. */
export function SideNavigation({ active }: { active: Tab | undefined }) {
  const styles = useStyles();
  const t = useTexts();
  const { desktop } = useLayout();
  const { top } = useSafeAreaInsets();
  const shape = desktop ? 'sidebar' : 'rail';
  const covered = useIsFormOpen();
  return (
    <View
      role="navigation"
      {...{ inert: covered }}
      style={[styles.side, { width: size[shape], paddingTop: top }]}
    >
      <ScrollView contentContainerStyle={[styles.links, styles[shape]]}>
        <HStack gap="md" style={styles.brand}>
          <Logo size={32} />
          {desktop && <Text variant="section">Spotter</Text>}
        </HStack>
        {TABS.map((tab) => (
          <TabLink
            key={tab.name}
            tab={tab}
            shape={shape}
            active={tab === active}
            onOpen={() => openTab(tab)}
          />
        ))}
        {desktop ? (
          <Button icon={Plus} label={t('compose')} href="/compose" style={styles.compose} />
        ) : (
          <ComposeButton style={styles.compose} />
        )}
      </ScrollView>
      {covered && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  side: { borderRightWidth: 1, borderColor: colors.line },
  links: { gap: space.xs, paddingBottom: space.lg },
  rail: { alignItems: 'center', paddingHorizontal: space.xs },
  sidebar: { paddingHorizontal: space.lg },
  brand: { minHeight: 56, marginBottom: space.sm, paddingHorizontal: space.sm },
  scrim: { right: -1, backgroundColor: colors.scrim },
  compose: { marginTop: space.lg },
}));
