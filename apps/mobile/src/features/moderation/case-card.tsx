import type { ModerationCase } from '@spotter/domain/moderation/endpoints';
import { AttachmentView } from '@/features/attachments';
import { Button } from '@/ui/controls/button';
import { Card, Divider } from '@/ui/layout/card';
import { HStack, VStack } from '@/ui/layout/stack';
import { Text } from '@/ui/text/text';
import { CaseSummary } from './case-summary';
import { useCaseTexts } from './case-texts';
import type { Decision } from './decision-sheet';

export function CaseCard({
  item,
  onDecide,
}: {
  item: ModerationCase;
  onDecide: (decision: Decision) => void;
}) {
  const t = useCaseTexts();
  const { id, authorId, state, waitingSince } = item;
  const isAccount = item.targetType === 'account';
  const button = (decision: Decision['decision'], label: string) =>
    (waitingSince || state !== decision) && (
      <Button
        grow
        variant={decision === 'removed' ? 'danger' : 'secondary'}
        label={label}
        onPress={() => onDecide({ about: 'case', id, decision, label })}
      />
    );

  return (
    <Card>
      <VStack>
        <CaseSummary item={item} authorName={item.authorName} />
        {item.attachments.map((attachment) => (
          <AttachmentView key={attachment.id} attachment={attachment} />
        ))}
        {item.reportCount > 0 && (
          <VStack gap="xs">
            <Divider />
            <Text variant="caption" color="muted">
              {t('reports', { count: item.reportCount })}
            </Text>
            {item.reports.map(({ reason, note }, index) => (
              <Text key={index}>
                <Text strong>{t(reason)}</Text>
                {!!note && ` · ${note}`}
              </Text>
            ))}
          </VStack>
        )}
        <HStack wrap>
          {button('cleared', t(isAccount ? 'unsuspend' : 'restore'))}
          {button('removed', t(isAccount ? 'suspend' : 'remove'))}
        </HStack>
        {!isAccount && (
          <HStack wrap justify="space-between">
            {/* A conversation stays closed to moderators: they see the reported message alone. */}
            {item.targetType !== 'message' && (
              <Button compact variant="text" label={t('view')} href={item.link} />
            )}
            {authorId && (
              <Button
                compact
                variant="text"
                label={t('suspend')}
                onPress={() =>
                  onDecide({
                    about: 'member',
                    id: authorId,
                    decision: 'removed',
                    label: t('suspend'),
                    name: item.authorName,
                  })
                }
              />
            )}
          </HStack>
        )}
      </VStack>
    </Card>
  );
}
