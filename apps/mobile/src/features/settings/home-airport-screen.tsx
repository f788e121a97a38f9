import { regionalAirports } from '@spotter/domain/aircraft/regional-airports';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AirportPicker } from '@/features/aircraft';
import { useMe } from '@/platform/me';
import { updateAnswers, useApiMutation } from '@/platform/queries';
import { queryClient } from '@/platform/query-client';
import { Card } from '@/ui/card';
import { goBack } from '@/ui/go-back';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useTexts } from './texts';

const FOCUS_AIRPORTS = regionalAirports
  .filter(({ focus }) => focus)
  .sort((a, b) => a.city.localeCompare(b.city));

export function HomeAirportScreen() {
  const t = useTexts();
  const { homeAirport } = useMe();
  const save = useApiMutation('PATCH /me', {
    onSuccess(me) {
      updateAnswers('GET /me', () => me);
      // Alerts, highlights and maps all depend on it.
      void queryClient.invalidateQueries();
      goBack('/settings');
    },
  });
  const choose = (iata: string | null) => !save.isPending && save.mutate({ body: { homeAirport: iata } });
  return (
    <Screen title={t('homeAirport')} width="form">
      <Text color="muted">{t('homeAirportText')}</Text>
      <AirportPicker label={t('homeAirport')} value={homeAirport} onChange={choose} clearable />
      <Card list>
        {FOCUS_AIRPORTS.map(({ iata, city }) => (
          <Row
            key={iata}
            leading={
              <Text variant="headline" mono color="muted">
                {iata}
              </Text>
            }
            title={city}
            trailing={iata === homeAirport && <Icon icon={CircleCheck} color="accent" />}
            onPress={() => choose(iata)}
          />
        ))}
      </Card>
    </Screen>
  );
}
