import { airlines, type Airline } from '@spotter/domain/aircraft/airlines';
import { useApiQuery } from '@/platform/data/queries';
import { airlineName } from './names';
import { ChoiceSheet, PickerField, useSearchText, type PickerProps, type SheetProps } from './picker';
import { usePickerTexts } from './texts';

const choiceOf = ({ icao, iata, name }: Omit<Airline, 'aliases'>) => ({
  value: icao,
  title: name,
  code: iata ? `${iata} · ${icao}` : icao,
});

function AirlineSheet(sheet: SheetProps) {
  const t = usePickerTexts();
  const search = useSearchText();
  const found = useApiQuery(
    'GET /airlines',
    { query: { q: search.q } },
    { enabled: !!search.q, persist: false },
  );
  return (
    <ChoiceSheet
      {...sheet}
      prompt={t('airlineSearch')}
      search={search}
      shipped={airlines.map(choiceOf)}
      found={found.data?.map(choiceOf)}
      isSearching={found.isFetching}
    />
  );
}

export function AirlinePicker(props: PickerProps) {
  return (
    <PickerField
      {...props}
      text={props.value && airlineName(props.value)}
      sheet={(sheet) => <AirlineSheet {...sheet} />}
    />
  );
}
