import { regionalAirports } from '@spotter/domain/aircraft/regional-airports';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AirportPicker } from '@/features/aircraft';
import { useApiMutation } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { Card } from '@/ui/layout/card';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { Row } from '@/ui/lists/row';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

export function HomeAirportScreen() {
  const t = useTexts();
  const exit = useExit();
  const format = useFormat();
  const { homeAirport } = useMe();
  const focusAirports = regionalAirports
    .filter(({ focus }) => focus)
    .map(({ code, city }) => ({ code, city: format.city(city) }))
    .sort((a, b) => a.city.localeCompare(b.city));
  const save = useApiMutation('PATCH /me', {
    onSuccess: () => exit.back('/settings'),
  });
  const choose = (code: string | null) => !save.isPending && save.mutate({ body: { homeAirport: code } });
  return (
    <Screen title={t('homeAirport')} width="form">
      <Text color="muted">{t('homeAirportText')}</Text>
      <AirportPicker label={t('homeAirport')} value={homeAirport} onChange={choose} clearable />
      <Card list>
        {focusAirports.map(({ code, city }) => (
          <Row
            key={code}
            leading={
              <Text variant="headline" mono color="muted">
                {code}
              </Text>
            }
            title={city}
            trailing={code === homeAirport && <Icon icon={CircleCheck} color="accent" />}
            onPress={() => choose(code)}
          />
        ))}
      </Card>
    </Screen>
  );
}
