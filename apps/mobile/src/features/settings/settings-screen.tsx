import { canModerate } from '@spotter/domain/account/member';
import Constants from 'expo-constants';
import LogOut from 'lucide-react-native/icons/log-out';
import { askAndSignOut } from '@/features/account';
import { useMe } from '@/platform/me';
import { usePreferences } from '@/platform/preferences';
import { useSession } from '@/platform/session';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Labelled } from '@/ui/input';
import { LinkList } from '@/ui/link-list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { optionsOf, Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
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
