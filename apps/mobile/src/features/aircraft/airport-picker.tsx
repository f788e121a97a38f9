import type { AirportSummary } from '@spotter/domain/aircraft/endpoints';
import { regionalAirport, regionalAirports } from '@spotter/domain/aircraft/regional-airports';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { Labelled, type LabelProps } from '@/ui/forms/input';
import { ChoiceSheet, PickerField, useSearchText, type PickerProps, type SheetProps } from './picker';
import { usePickerTexts } from './texts';

const BY_IMPORTANCE = [...regionalAirports].sort(
  (a, b) =>
    Number(b.focus) - Number(a.focus) ||
    Number(b.scanned) - Number(a.scanned) ||
    a.city.localeCompare(b.city),
);

interface Reach {
  /** Offers only airports that the flight scan covers. */
  scanned?: boolean;
}

export function AirportSheet({ scanned, ...sheet }: SheetProps & Reach) {
  const t = usePickerTexts();
  const format = useFormat();
  const search = useSearchText();
  const { homeAirport } = useMe();
  const offered = BY_IMPORTANCE.filter((airport) => airport.scanned || !scanned).sort(
    (a, b) => Number(b.iata === homeAirport) - Number(a.iata === homeAirport),
  );
  const found = useApiQuery(
    'GET /airports',
    { query: { q: search.q, scanned } },
    { enabled: !!search.q, persist: false },
  );
  const choiceOf = ({
    iata,
    icao,
    city,
    name,
    country,
    closed,
    aliases,
  }: AirportSummary & { aliases?: string[] }) => ({
    value: iata,
    title: format.city(city),
    subtitle: `${name} · ${closed ? t('closed') : country}`,
    code: iata,
    keywords: `${icao} ${city} ${aliases ?? ''}`,
  });
  return (
    <ChoiceSheet
      {...sheet}
      prompt={t('airportSearch')}
      search={search}
      shipped={offered.map(choiceOf)}
      found={found.data?.map(choiceOf)}
      isSearching={found.isFetching}
    />
  );
}

export function AirportPicker({ scanned, ...props }: PickerProps & Reach) {
  const iata = props.value ?? '';
  const regional = regionalAirport(iata);
  const far = useApiQuery(
    'GET /airports/:iata',
    { params: { iata } },
    { enabled: !!iata && !regional, staleTime: Infinity },
  );
  const city = useFormat().city((regional ?? far.data)?.city);
  return (
    <PickerField
      {...props}
      text={city ? `${iata} · ${city}` : iata}
      sheet={(sheet) => <AirportSheet {...sheet} scanned={scanned} />}
    />
  );
}

interface AirportsPickerProps extends LabelProps {
  /** None means all. */
  value: string[];
  onChange: (airports: string[]) => void;
}

/** Any number of the scanned airports. */
export function AirportsPicker({ value, onChange, ...label }: AirportsPickerProps) {
  const t = usePickerTexts();
  const [open, setOpen] = useState(false);
  return (
    <Labelled {...label}>
      <ChipRow wrap>
        <Chip label={t('allAirports')} selected={!value.length} onPress={() => onChange([])} />
        {value.map((iata) => (
          <Chip
            key={iata}
            mono
            selected
            label={iata}
            removeLabel={t('remove', { name: iata })}
            onRemove={() => onChange(value.filter((other) => other !== iata))}
          />
        ))}
        <Chip icon={Plus} label={t('addAirport')} onPress={() => setOpen(true)} />
      </ChipRow>
      {open && (
        <AirportSheet
          scanned
          title={t('addAirport')}
          onChoose={(iata) => onChange([...new Set([...value, iata])])}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
