import { usePathname } from 'expo-router';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { isActive, MeContext } from '@/platform/me';
import { DialogHost } from '@/ui/dialogs';
import { AsideContext, BannerContext } from '@/ui/screen';
import { makeStyles, useLayout } from '@/ui/theme';
import { Toasts } from '@/ui/toasts';
import { SideNavigation } from './side-navigation';

const BEFORE_TABS = ['/sign-in', '/mail-link', '/onboarding'];

export function AppFrame({ aside, banner, children }: Record<'aside' | 'banner' | 'children', ReactNode>) {
  const styles = useStyles();
  const { wide } = useLayout();
  const pathname = usePathname();
  const me = use(MeContext);
  const inside = !!me && isActive(me) && !BEFORE_TABS.includes(pathname);
  return (
    <View style={styles.frame}>
      {wide && inside && <SideNavigation />}
      <View style={styles.screens}>
        <AsideContext value={inside && aside}>
          <BannerContext value={inside && banner}>{children}</BannerContext>
        </AsideContext>
      </View>
      <DialogHost />
      <Toasts />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.bg },
  screens: { flex: 1 },
}));
