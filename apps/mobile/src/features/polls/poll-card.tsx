import type { Poll } from '@spotter/domain/polls/endpoints';
import { dotted } from '@spotter/domain/text/dotted';
import { WithheldBadge } from '@/features/moderation';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { Card } from '@/ui/layout/card';
import { HStack, VStack } from '@/ui/layout/stack';
import { Text } from '@/ui/text/text';
import { OptionBar } from './option-bar';
import { PollMenu } from './poll-menu';
import { useLiveResults, vote } from './queries';
import { useTexts } from './texts';

export function PollCard({ poll }: { poll: Poll }) {
  const t = useTexts();
  const format = useFormat();
  const now = useNow();

  useLiveResults(poll.id);

  const open = !poll.closed && Date.parse(poll.closesAt) > now;
  const total = poll.counts.reduce((sum, count) => sum + count, 0);
  const facts = [
    t('votes', { count: total }),
    open ? t('closes', { when: format.relative(poll.closesAt, now) }) : t('closed'),
  ];

  return (
    <Card>
      <VStack>
        <HStack align="flex-start" gap="lg">
          <VStack grow gap="none">
            <Text variant="headline">{poll.question}</Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {dotted(t('poll'), poll.author?.displayName)}
            </Text>
          </VStack>
          <PollMenu poll={poll} open={open} />
        </HStack>
        {poll.withheld && <WithheldBadge />}
        <VStack gap="sm" role={open ? 'radiogroup' : 'group'} aria-label={poll.question}>
          {poll.options.map((label, option) => (
            <OptionBar
              key={label}
              label={label}
              percent={total && Math.round((100 * (poll.counts[option] ?? 0)) / total)}
              chosen={option === poll.ownVote}
              onChoose={open ? () => vote(poll, option) : undefined}
            />
          ))}
        </VStack>
        <Text variant="caption" color="muted">
          {dotted(...facts)}
        </Text>
      </VStack>
    </Card>
  );
}
