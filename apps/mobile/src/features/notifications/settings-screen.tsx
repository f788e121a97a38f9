import type { SettingsEdit } from '@spotter/domain/notifications/changes';
import {
  category,
  notificationSettings,
  type NotificationSettings,
} from '@spotter/domain/notifications/notification';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { changedFields } from '@/platform/data/changed-fields';
import { useApiQuery } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { textOfCode } from '@/platform/language/error-text';
import { queueWrite } from '@/platform/outbox';
import { Switch } from '@/ui/controls/switch';
import { DateInput } from '@/ui/dates/date-input';
import { Card } from '@/ui/layout/card';
import { Columns } from '@/ui/layout/columns';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { CATEGORY_ICONS } from './categories';
import { useTexts } from './texts';
import { usePush } from './use-push';

type Night = Pick<NotificationSettings, 'nightStart' | 'nightEnd'>;

interface Editing {
  settings: NotificationSettings;
  change: (part: SettingsEdit) => void;
}

function ThisDevice() {
  const t = useTexts();
  const { state = 'off', reason, turn, busy } = usePush();
  const blocked = state === 'denied' || state === 'unsupported';
  return (
    <Card list>
      <Row
        icon={Smartphone}
        title={t('onThisDevice')}
        subtitle={blocked ? t(state) : reason}
        action={
          !blocked && (
            <Switch label={t('onThisDevice')} value={state === 'on'} disabled={busy} onChange={turn} />
          )
        }
      />
    </Card>
  );
}

function NightWindow({ settings, change }: Editing) {
  const t = useTexts();
  // A time that is half typed stays here until it is one that can be saved.
  const [typed, setTyped] = useState<Partial<Night>>({});
  const { nightStart, nightEnd } = { ...settings, ...typed };

  function type(part: Partial<Night>) {
    const times = { nightStart, nightEnd, ...part };
    const valid = notificationSettings.safeParse({ ...settings, ...times }).success;
    setTyped(valid ? {} : times);
    if (valid) change(changedFields(settings, times));
  }

  return (
    <Columns>
      <DateInput
        mode="time"
        label={t('from')}
        value={nightStart}
        onChange={(time) => type({ nightStart: time })}
      />
      <DateInput
        mode="time"
        label={t('until')}
        value={nightEnd}
        error={nightStart === nightEnd ? textOfCode('empty_night') : undefined}
        onChange={(time) => type({ nightEnd: time })}
      />
    </Columns>
  );
}

function Categories({ settings: { muted }, change }: Editing) {
  const t = useTexts();
  return (
    <Section title={t('categories')}>
      <Text variant="caption" color="muted">
        {t('categoriesHint')}
      </Text>
      <Card list>
        {category.options.map((name) => (
          <Row
            key={name}
            icon={CATEGORY_ICONS[name]}
            title={t(name)}
            subtitle={name === 'preview' && t('previewHint')}
            action={
              <Switch
                label={t(name)}
                value={!muted.includes(name)}
                onChange={(on) => change({ muted: { [name]: !on } })}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}

export function NotificationSettingsScreen() {
  const t = useTexts();
  const query = useApiQuery('GET /notifications/settings');
  const change: Editing['change'] = (body) =>
    queueWrite('PATCH /notifications/settings', { body }, { label: t('settings') }).catch(toast.error);

  return (
    <Screen title={t('settings')} width="form">
      <ThisDevice />
      <StateView query={query}>
        {(settings) => (
          <>
            <Card list>
              <Row
                icon={Moon}
                title={t('night')}
                subtitle={t('nightHint')}
                action={
                  <Switch
                    label={t('night')}
                    value={settings.nightMode}
                    onChange={(nightMode) => change({ nightMode })}
                  />
                }
              />
            </Card>
            {settings.nightMode && <NightWindow settings={settings} change={change} />}
            <Categories settings={settings} change={change} />
          </>
        )}
      </StateView>
    </Screen>
  );
}
