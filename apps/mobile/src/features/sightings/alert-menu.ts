import type { Sighting } from '@spotter/domain/sightings/sighting';
import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Plane from 'lucide-react-native/icons/plane';
import Tag from 'lucide-react-native/icons/tag';
import { showMenu } from '@/ui/overlays/dialogs';
import { useTexts } from './texts';

/** Asks what about the flight to watch, and opens the rule form with it filled in. */
export function offerAlerts({
  airport,
  registration,
  typeIcao,
  typeName,
  airlineIcao,
  airlineName,
}: Sighting) {
  const openForm = (subject: object) =>
    router.navigate(`/alerts/new?${new URLSearchParams({ ...subject, airport })}`);
  const choices = [
    { kind: 'registration', value: registration, name: registration, icon: Tag },
    { kind: 'type', value: typeIcao, name: typeName, icon: Plane },
    { kind: 'airline', value: airlineIcao, name: airlineName, icon: Building2 },
  ].flatMap(({ kind, value, name, icon }) =>
    value ? [{ label: name ?? value, icon, onPress: () => openForm({ kind, value }) }] : [],
  );
  if (choices.length === 0) openForm({});
  else showMenu(choices, useTexts.translate('alertFor'));
}
