import { aircraftNameOf, type Alert } from '@spotter/domain/alerts/alert';
import { alertSentence, alertWhy } from '@spotter/domain/alerts/alert-text';
import { dotted } from '@spotter/domain/text/dotted';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { DAY_MS } from '@spotter/domain/time/units';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { AircraftPhoto } from '@/features/pictures';
import { DoubtLine, MovementDrawing } from '@/features/sightings';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { useLanguage } from '@/platform/language/texts';
import { Divider } from '@/ui/layout/card';
import { Row } from '@/ui/lists/row';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';

/** As long as sightings, and with them their pages, are kept. */
const WEEK_MS = 7 * DAY_MS;

interface HistoryRowProps {
  alert: Alert;
  toldAt: string;
  first: boolean;
  last: boolean;
}

/** One row of a list that looks like a card, which a recycling list cannot be wrapped in. */
export function HistoryRow({ alert, toldAt, first, last }: HistoryRowProps) {
  const styles = useStyles();
  const format = useFormat();
  const language = useLanguage();
  const now = useNow();
  const { sightingId, registration, type, airline, livery, expectedAt } = alert;
  const recent = now - Date.parse(expectedAt) < WEEK_MS;
  const olderPage = registration ? `/aircraft/${encodeURIComponent(registration)}` : undefined;
  const earlier = recent ? format.weekday(toldAt) : format.date(toldAt);
  const drawing = (
    <MovementDrawing
      movement={alert}
      typeIcao={type}
      airlineIcao={airline}
      livery={livery}
      width={360}
      height={240}
    />
  );
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <Divider />}
      <Row
        mono
        testID="alert"
        href={recent && sightingId ? `/flight/${sightingId}` : olderPage}
        picture={
          <AircraftPhoto
            of={{ registration, livery, day: berlinDayOf(expectedAt) }}
            fallback={drawing}
            width={66}
            height={44}
            radius="thumbnail"
          />
        }
        title={aircraftNameOf(alert)}
        badge={livery && <Icon icon={Sparkles} color="livery" size={16} />}
        subtitle={dotted(alertSentence(alert, language, new Date(now)), alertWhy(alert, language))}
        trailing={
          <Text variant="caption" mono color="muted">
            {format.date(toldAt) === format.date(now) ? format.time(toldAt) : earlier}
          </Text>
        }
      />
      <DoubtLine {...alert} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  slice: { backgroundColor: colors.surface, paddingHorizontal: space.md },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
