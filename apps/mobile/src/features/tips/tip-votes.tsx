import type { Tip } from '@spotter/domain/tips/tip';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useApiMutation } from '@/platform/data/queries';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { useTexts } from './texts';

/** A second tap takes the vote back. */
export function TipVotes({ tip: { id, myVote } }: { tip: Tip }) {
  const t = useTexts();
  const give = useApiMutation('PUT /tips/:id/vote');
  const takeBack = useApiMutation('DELETE /tips/:id/vote');
  const params = { id };
  return (
    <ChipRow wrap>
      {[true, false].map((confirms) => (
        <Chip
          key={String(confirms)}
          icon={confirms ? Check : X}
          label={t(confirms ? 'confirm' : 'dispute')}
          selected={myVote === confirms}
          disabled={give.isPending || takeBack.isPending}
          onPress={() =>
            myVote === confirms ? takeBack.mutate({ params }) : give.mutate({ params, body: { confirms } })
          }
        />
      ))}
    </ChipRow>
  );
}
