import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/ui/layout/screen';
import { AircraftList, groupName } from './own-lists';

export function GroupScreen() {
  const {
    by: given,
    code = '',
    photographed,
  } = useLocalSearchParams<{ by?: string; code?: string; photographed?: string }>();
  const by = given === 'airline' ? given : 'type';
  return (
    <Screen title={groupName(by, code)} scroll={false}>
      <AircraftList {...{ [by]: code }} photographed={!!photographed} />
    </Screen>
  );
}
