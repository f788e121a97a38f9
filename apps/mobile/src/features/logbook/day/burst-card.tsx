import { MAX_POST_IMAGES } from '@spotter/domain/posts/limits';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { LocalPicture } from '@/features/attachments';
import { toast } from '@/platform/device/toast';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { Row } from '@/ui/lists/row';
import { Icon } from '@/ui/pictures/icon';
import { Badge } from '@/ui/status/badge';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { FrameStrip } from './frame-strip';
import { useMovementText } from './movement-row';
import { useTexts } from './texts';
import type { Choice, DaySuggestion, Shot } from './types';
import type { DayRow } from './use-day';

interface BurstCardProps extends DayRow {
  correctionMs: number;
  onConfirm: (suggestion: DaySuggestion) => void;
  onChange: (choice: Choice | undefined) => void;
  onOpen: () => void;
}

const SHOWN_SUGGESTIONS = 3;

function Confirmed({
  burst,
  choice,
  movement,
  onChange,
}: Pick<BurstCardProps, 'burst' | 'movement' | 'onChange'> & { choice: Choice }) {
  const t = useTexts();
  const describe = useMovementText();

  function toggle(frame: Shot) {
    const others = choice.frames.filter((each) => each !== frame);
    if (others.length === MAX_POST_IMAGES) return toast.error(t('frameLimit'));
    onChange({ ...choice, frames: others.length < choice.frames.length ? others : [...others, frame] });
  }

  return (
    <>
      <Row
        mono
        title={choice.registration}
        subtitle={movement && describe(movement)}
        leading={<Icon icon={CircleCheck} color="accent" />}
        action={
          <IconButton icon={Undo} color="muted" label={t('undo')} onPress={() => onChange(undefined)} />
        }
      />
      <FrameStrip frames={burst.frames} marked={choice.frames} onPress={toggle} />
      <Text variant="caption" color="muted">
        {t('framesHint')}
      </Text>
    </>
  );
}

export function BurstCard({
  burst,
  correctionMs,
  suggestions,
  isSure,
  choice,
  movement,
  onConfirm,
  onChange,
  onOpen,
}: BurstCardProps) {
  const t = useTexts();
  const describe = useMovementText();
  const time = useFormat().time(burst.at + correctionMs, AIRPORT_ZONE);
  // A timetable gives several flights one time, and none of them is likelier than another.
  const tied = suggestions.filter((each) => each.movement?.at === suggestions[0]?.movement?.at).length;
  const middle = burst.frames.find(({ at }) => at === burst.at);

  function badgeOf({ source }: DaySuggestion, rank: number) {
    if (source === 'time') return rank === 0 && tied === 1 && <Badge tone="accent" label={t('best')} />;
    const label = t(source === 'name' ? 'fromName' : isSure ? 'readSure' : 'readMaybe');
    return <Badge tone={rank === 0 ? 'accent' : 'neutral'} label={label} />;
  }

  return (
    <Card testID="burst" style={styles.card}>
      {middle && (
        <Touchable aria-label={t('enlarge', { time })} onPress={onOpen}>
          <LocalPicture media={middle} edge={1024} style={styles.picture}>
            <Badge
              mono
              tone="photo"
              label={`${time} · ${t('photos', { count: burst.frames.length })}`}
              style={styles.time}
            />
          </LocalPicture>
        </Touchable>
      )}
      {choice ? (
        <Confirmed burst={burst} choice={choice} movement={movement} onChange={onChange} />
      ) : (
        <View>
          {suggestions.slice(0, isSure ? 1 : Math.max(SHOWN_SUGGESTIONS, tied)).map((suggestion, rank) => (
            <Row
              key={suggestion.registration ?? suggestion.movement?.id}
              mono={suggestion.registration !== null}
              title={suggestion.registration ?? t('unknown')}
              subtitle={suggestion.movement && describe(suggestion.movement)}
              leading={<Icon icon={Circle} color="outline" />}
              badge={badgeOf(suggestion, rank)}
              onPress={() => onConfirm(suggestion)}
            />
          ))}
          <Button
            variant="text"
            icon={Search}
            label={t(suggestions.length > 0 ? 'other' : 'enter')}
            onPress={onOpen}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm, marginBottom: space.md },
  picture: { aspectRatio: 3 / 2 },
  time: { position: 'absolute', bottom: space.sm, left: space.sm },
});
