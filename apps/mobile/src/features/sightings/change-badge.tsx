import { isOver, isWithdrawn } from '@spotter/domain/sightings/movement';
import type { ListedSighting } from '@spotter/domain/sightings/sighting';
import { delayMinutes } from '@spotter/domain/sightings/timing';
import Luggage from 'lucide-react-native/icons/luggage';
import Radar from 'lucide-react-native/icons/radar';
import { Badge } from '@/ui/status/badge';
import { useTexts } from './texts';

const wasSwappedAway = ({ reasons, livery, traits, divertedFrom }: ListedSighting) =>
  (reasons.includes('livery') && !livery) ||
  (reasons.includes('rare') && traits.length === 0 && !divertedFrom);

/** The one thing that a spotter most needs to know beyond the time. */
export function ChangeBadge({ sighting }: { sighting: ListedSighting }) {
  const t = useTexts();
  const { status, previousRegistration, inferred, certainty, reasons } = sighting;
  const delay = delayMinutes(sighting);
  if (isWithdrawn(status)) return <Badge tone="danger" label={t(inferred ? 'notComing' : status)} />;
  if (isOver(status)) return <Badge label={t(status)} />;
  if (previousRegistration || wasSwappedAway(sighting)) return <Badge label={t('swapped')} />;
  if (delay)
    return <Badge tone="danger" label={t(delay > 0 ? 'late' : 'early', { count: Math.abs(delay) })} />;
  if (inferred && certainty === 'confirmed') return <Badge icon={Radar} label={t('estimate')} />;
  return reasons.includes('trip') ? <Badge tone="accent" icon={Luggage} label={t('trip')} /> : null;
}
