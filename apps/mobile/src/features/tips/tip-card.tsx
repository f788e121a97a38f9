import { dotted } from '@spotter/domain/text/dotted';
import type { Tip } from '@spotter/domain/tips/tip';
import Radar from 'lucide-react-native/icons/radar';
import { StyleSheet } from 'react-native';
import { WithheldBadge } from '@/features/moderation';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { MoreButton } from '@/ui/controls/more-button';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { HStack, VStack } from '@/ui/layout/stack';
import { showMenu } from '@/ui/overlays/dialogs';
import { Avatar } from '@/ui/pictures/avatar';
import { Badge } from '@/ui/status/badge';
import { Text } from '@/ui/text/text';
import { size, space } from '@/ui/theme/tokens';
import { useTexts } from './texts';
import { TipFlight } from './tip-flight';
import { tipMenu } from './tip-menu';
import { TipVotes } from './tip-votes';

interface TipCardProps {
  tip: Tip;
  /** On the flight's own page, which says the rest. */
  withoutFlight?: boolean;
  onGone?: () => void;
}

function Standing({ tip: { state, confirmations, disputes, withheld } }: { tip: Tip }) {
  const t = useTexts();
  const confirmed = confirmations > 0 && t('confirmations', { count: confirmations });
  return (
    <HStack wrap>
      {withheld && <WithheldBadge />}
      {state === 'taken' && <Badge tone="accent" icon={Radar} label={t(state)} />}
      {(state === 'off' || state === 'disputed') && <Badge tone="danger" label={t(state)} />}
      <Text variant="caption" color="muted" style={styles.shrink}>
        {dotted(
          state === 'held' ? t('held') : confirmed || (state !== 'taken' && t('unconfirmed')),
          disputes > 0 && t('disputes', { count: disputes }),
        )}
      </Text>
    </HStack>
  );
}

export function TipCard({ tip, withoutFlight, onGone }: TipCardProps) {
  const t = useTexts();
  const format = useFormat();
  const { author, body, state } = tip;
  const isOwn = useMe().id === author?.id;
  return (
    <Card testID="tip" style={styles.card}>
      <HStack justify="space-between" style={styles.top}>
        {author && (
          <Touchable href={`/member/${author.id}`} style={styles.author}>
            <Avatar member={author} size={28} />
            <Text variant="caption" color="muted" style={styles.shrink}>
              <Text strong color="text">
                {author.displayName}
              </Text>
              {` · ${dotted(format.relative(tip.createdAt), tip.editedAt && t('edited'))}`}
            </Text>
          </Touchable>
        )}
        <MoreButton onPress={() => showMenu(tipMenu(tip, isOwn, onGone))} />
      </HStack>
      {!withoutFlight && <TipFlight tip={tip} />}
      <VStack gap="sm">
        {!!body && <Text selectable>{body}</Text>}
        <Standing tip={tip} />
        {!isOwn && state !== 'taken' && state !== 'off' && <TipVotes tip={tip} />}
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.xs, paddingBottom: space.md },
  top: { marginRight: -space.sm },
  author: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
  },
  shrink: { flexShrink: 1 },
});
