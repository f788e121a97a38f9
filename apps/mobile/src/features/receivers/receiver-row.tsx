import { isSending, type Receiver } from '@spotter/domain/receivers/receiver';
import { dotted } from '@spotter/domain/text/dotted';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { Row } from '@/ui/lists/row';
import { Badge } from '@/ui/status/badge';
import { useTexts } from './texts';

const TONES = { pending: undefined, approved: 'accent', revoked: 'danger' } as const;

export function ReceiverRow({
  receiver,
  owner,
  action,
}: {
  receiver: Receiver;
  owner?: string;
  action?: ReactNode;
}) {
  const t = useTexts();
  const format = useFormat();
  const now = useNow();
  const { name, airport, state, heardAt, aircraft } = receiver;
  const activity = isSending(receiver, now)
    ? t('sending', { count: aircraft })
    : heardAt
      ? t('silent', { when: format.relative(heardAt, now) })
      : t('neverHeard');
  return (
    <Row
      icon={RadioTower}
      title={name}
      badge={<Badge tone={TONES[state]} label={t(state)} />}
      subtitle={dotted(owner, airport, activity)}
      action={action}
    />
  );
}
