import { canModerate } from '@spotter/domain/account/member';
import Constants from 'expo-constants';
import LogOut from 'lucide-react-native/icons/log-out';
import { askAndSignOut } from '@/features/account';
import { usePreferences } from '@/platform/device/preferences';
import { useMe } from '@/platform/session/me';
import { useSession } from '@/platform/session/session';
import { Button } from '@/ui/controls/button';
import { optionsOf, Segmented } from '@/ui/controls/segmented';
import { Labelled } from '@/ui/forms/input';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { LinkList } from '@/ui/lists/link-list';
import { Row } from '@/ui/lists/row';
import { Avatar } from '@/ui/pictures/avatar';
import { Badge } from '@/ui/status/badge';
import { Text } from '@/ui/text/text';
import { ABOUT_LINKS, ACCOUNT_LINKS, APP_LINKS, STAFF_LINKS } from './links';
import { useTexts } from './texts';

function AppearanceSettings() {
  const t = useTexts();
  const { theme, language } = usePreferences();
  return (
    <Section title={t('appearance')}>
      <Labelled label={t('theme')}>
        <Segmented
          aria-label={t('theme')}
          options={optionsOf(['system', 'dark', 'light'], t)}
          value={theme}
          onChange={(value) => usePreferences.setState({ theme: value })}
        />
      </Labelled>
      <Labelled label={t('language')}>
        <Segmented
          aria-label={t('language')}
          options={[
            { value: 'system', label: t('system') },
            { value: 'de', label: 'Deutsch' },
            { value: 'en', label: 'English' },
          ]}
          value={language}
          onChange={(value) => usePreferences.setState({ language: value })}
        />
      </Labelled>
    </Section>
  );
}

export function SettingsScreen() {
  const t = useTexts();
  const me = useMe();
  const email = useSession((session) => session.email);
  return (
    <Screen title={t('title')}>
      <Card list>
        <Row
          tall
          href="/settings/profile"
          leading={<Avatar member={me} size={48} />}
          title={me.displayName}
          subtitle={email}
        />
      </Card>
      <LinkList
        links={canModerate(me.role) ? [...APP_LINKS, ...STAFF_LINKS] : APP_LINKS}
        badges={{ '/settings/home-airport': me.homeAirport && <Badge mono label={me.homeAirport} /> }}
      />
      <AppearanceSettings />
      <Section title={t('account')}>
        <LinkList links={ACCOUNT_LINKS} />
      </Section>
      <Section title={t('about')}>
        <LinkList links={ABOUT_LINKS} />
      </Section>
      <Button variant="secondary" icon={LogOut} label={t('signOut')} onPress={askAndSignOut} />
      <Text variant="caption" color="muted" center>
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
