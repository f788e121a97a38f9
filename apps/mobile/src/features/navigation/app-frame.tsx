import { usePathname } from 'expo-router';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isActive, MeContext } from '@/platform/session/me';
import { useSession } from '@/platform/session/session';
import { AsideContext, BannerContext, TabBarContext } from '@/ui/layout/screen';
import { DialogHost } from '@/ui/overlays/dialogs';
import { LateToasts } from '@/ui/overlays/toasts';
import { makeStyles, useLayout, useSideInsets } from '@/ui/theme/theme';
import { size } from '@/ui/theme/tokens';
import { SideNavigation } from './side-navigation';
import { TabBar } from './tab-bar';
import { openTab, TABS, type Tab } from './tabs';
import { UpdateNotice } from './update-notice';

const BEFORE_TABS = ['/sign-in', '/mail-link', '/onboarding'];

/** The tab that is shown, or that the shown screen was opened from. */
function useActiveTab(pathname: string) {
  const [active, setActive] = useState<Tab>();
  const shown = TABS.find(({ href }) => href === pathname);
  if (shown && shown !== active) setActive(shown);
  return active;
}

export function AppFrame({ aside, banner, children }: Record<'aside' | 'banner' | 'children', ReactNode>) {
  const styles = useStyles();
  const { wide, desktop } = useLayout();
  const sides = useSideInsets();
  const pathname = usePathname();
  const me = use(MeContext);
  const hasTabs = !BEFORE_TABS.includes(pathname);
  const inside = hasTabs && !!me && isActive(me);
  // While the member loads, the navigation's room is kept, so that the screen does not jump aside.
  const expected = useSession(({ status }) => status !== 'signedOut') && hasTabs && !me;
  const active = useActiveTab(pathname);
  return (
    <View style={[styles.frame, sides]}>
      {wide && inside && <SideNavigation active={active} />}
      {wide && expected && <View style={{ width: desktop ? size.sidebar : size.rail }} />}
      <View style={styles.screens}>
        <AsideContext value={inside && aside}>
          <BannerContext
            value={
              <>
                <UpdateNotice />
                {inside && banner}
              </>
            }
          >
            <TabBarContext value={inside && !wide && <TabBar active={active} onOpen={openTab} />}>
              {children}
            </TabBarContext>
          </BannerContext>
        </AsideContext>
      </View>
      <DialogHost />
      <LateToasts />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.bg },
  screens: { flex: 1 },
}));
