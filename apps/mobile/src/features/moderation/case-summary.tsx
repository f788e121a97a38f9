import type { OwnCase } from '@spotter/domain/moderation/endpoints';
import { useFormat } from '@/platform/language/format';
import { HStack, VStack } from '@/ui/layout/stack';
import { Badge } from '@/ui/status/badge';
import { Fact } from '@/ui/text/fact';
import { Text } from '@/ui/text/text';
import { useCaseTexts } from './case-texts';

/** What both the moderator and the author see of a case. */
export function CaseSummary({ item, authorName }: { item: OwnCase; authorName?: string | null }) {
  const t = useCaseTexts();
  const format = useFormat();
  const isDown = item.state === 'hidden' || item.state === 'removed';
  return (
    <VStack gap="sm">
      <HStack align="flex-start">
        <VStack gap="none" grow>
          <Text variant="headline">
            {t(item.targetType)} {authorName && t('by', { name: authorName })}
          </Text>
          <Text variant="caption" color="muted">
            {format.relative(item.waitingSince ?? item.updatedAt)}
          </Text>
        </VStack>
        <Badge
          label={t(item.targetType === 'account' && isDown ? 'suspended' : item.state)}
          tone={isDown ? 'danger' : 'neutral'}
        />
      </HStack>
      {item.targetType !== 'account' && !!item.excerpt && <Text numberOfLines={12}>{item.excerpt}</Text>}
      <Fact label={t('reason')} text={item.reason} />
      <Fact label={t('appeal')} text={item.appeal} />
    </VStack>
  );
}
