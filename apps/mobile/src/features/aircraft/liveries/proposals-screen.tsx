import type { Proposal } from '@spotter/domain/aircraft/livery';
import Download from 'lucide-react-native/icons/download';
import List from 'lucide-react-native/icons/list';
import Upload from 'lucide-react-native/icons/upload';
import { useApiMutation, useApiPages } from '@/platform/data/queries';
import { saveCsv } from '@/platform/device/save-csv';
import { api } from '@/platform/server/api';
import { Button } from '@/ui/controls/button';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { HStack, VStack } from '@/ui/layout/stack';
import { PagedList } from '@/ui/lists/paged-list';
import { Badge } from '@/ui/status/badge';
import { Text } from '@/ui/text/text';
import { LiveryRow } from './livery-row';
import { useTexts } from './texts';

function ProposalCard({ proposal }: { proposal: Proposal }) {
  const t = useTexts();
  const { id, endsLiveryId, evidence, proposer, replaces } = proposal;
  const decision = useApiMutation('POST /livery-proposals/:id/decision');
  const decide = (verified: boolean) => decision.mutate({ params: { id }, body: { verified } });
  return (
    <Card>
      <VStack gap="sm">
        <LiveryRow
          livery={proposal}
          badge={<Badge tone="accent" label={t(endsLiveryId ? 'hasEnded' : 'isNew')} />}
        />
        {!!evidence && <Text selectable>{evidence}</Text>}
        {!!replaces && <Text strong>{t('replaces', { name: replaces })}</Text>}
        {!!proposer && (
          <Text variant="caption" color="muted">
            {t('by', { name: proposer })}
          </Text>
        )}
        <HStack wrap>
          <Button
            grow
            variant="secondary"
            label={t('decline')}
            disabled={decision.isPending}
            onPress={() => decide(false)}
          />
          <Button grow label={t('verify')} disabled={decision.isPending} onPress={() => decide(true)} />
        </HStack>
      </VStack>
    </Card>
  );
}

export function ProposalsScreen() {
  const t = useTexts();
  const proposals = useApiPages('GET /livery-proposals', {}, { staleTime: 0 });
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={proposals}
        separator="gap"
        header={
          <>
            <ChipRow>
              <Chip icon={List} label={t('toList')} href="/liveries" />
              <Chip icon={Upload} label={t('import')} href="/admin/livery-import" />
              <Chip
                icon={Download}
                label={t('export')}
                onPress={() => saveCsv('liveries.csv', api('GET /liveries/export'))}
              />
            </ChipRow>
            <Section title={t('proposals')} />
          </>
        }
        empty={{ text: t('noProposals'), action: { label: t('toList'), href: '/liveries' } }}
        renderItem={(proposal) => <ProposalCard proposal={proposal} />}
      />
    </Screen>
  );
}
