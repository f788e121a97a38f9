import { MINUTE_MS } from '@spotter/domain/time/units';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { newId } from '@/platform/data/new-id';
import { useApiMutation, useApiQuery } from '@/platform/data/queries';
import { openExternal } from '@/platform/device/open-external';
import { textOfCode } from '@/platform/language/error-text';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { Section } from '@/ui/layout/section';
import { Notice } from '@/ui/status/notice';
import { Skeleton } from '@/ui/status/skeleton';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { size } from '@/ui/theme/tokens';
import { useTexts } from './texts';

const WHILE_PREPARING_MS = 2000;
/** The download link lasts an hour. */
const FRESH_LINK_MS = 30 * MINUTE_MS;

export function ExportSection() {
  const t = useTexts();
  const format = useFormat();
  const [preparing, setPreparing] = useState(false);
  const latest = useApiQuery(
    'GET /me/export',
    {},
    { persist: false, staleTime: 0, refetchInterval: preparing ? WHILE_PREPARING_MS : FRESH_LINK_MS },
  );
  if (preparing !== (latest.data?.status === 'preparing')) setPreparing(!preparing);
  const request = useApiMutation('PUT /me/exports/:id');

  return (
    <Section title={t('export')}>
      <Text color="muted">{t('exportAbout')}</Text>
      <StateView query={latest} skeleton={<Skeleton height={size.control} radius="button" />}>
        {(state) => (
          <>
            {state.status === 'preparing' && <Notice text={t('preparing')} />}
            {state.status === 'failed' && (
              <Notice tone="danger" text={`${t('failed')} ${textOfCode(state.failure)}`} />
            )}
            {state.status === 'ready' && (
              <>
                <Text>
                  {t('ready', {
                    size: format.bytes(state.bytes),
                    date: format.date(state.keptUntil),
                  })}
                </Text>
                <Button icon={Download} label={t('download')} onPress={() => openExternal(state.url)} />
              </>
            )}
            <Button
              variant="secondary"
              label={t(state.status === 'ready' ? 'requestAgain' : 'request')}
              loading={preparing || request.isPending}
              onPress={() => request.mutate({ params: { id: newId() } })}
            />
          </>
        )}
      </StateView>
    </Section>
  );
}
