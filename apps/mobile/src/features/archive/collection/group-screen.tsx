import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/ui/layout/screen';
import { AircraftList, groupName } from './own-lists';

export function GroupScreen() {
  const {
    by: given,
    code = '',
    words = '',
    photographed,
  } = useLocalSearchParams<{ by?: string; code?: string; words?: string; photographed?: string }>();
  const by = given === 'airline' ? given : 'type';
  return (
    <Screen title={groupName(by, code, words)} scroll={false}>
      <AircraftList {...{ [by]: code }} words={words} photographed={!!photographed} />
    </Screen>
  );
}
