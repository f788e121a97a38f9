import type { AirportSummary } from '@spotter/domain/aircraft/endpoints';
import { regionalAirports } from '@spotter/domain/aircraft/regional-airports';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useApiQuery } from '@/platform/data/queries';
import { useAirport } from '@/platform/data/use-airport';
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
    Number(b.watched) - Number(a.watched) ||
    a.city.localeCompare(b.city),
);

interface Reach {
  /** Offers only airports whose flights we learn of. */
  watched?: boolean;
}

export function AirportSheet({ watched, ...sheet }: SheetProps & Reach) {
  const t = usePickerTexts();
  const format = useFormat();
  const search = useSearchText();
  const { homeAirport } = useMe();
  const offered = BY_IMPORTANCE.filter((airport) => airport.watched || !watched).sort(
    (a, b) => Number(b.code === homeAirport) - Number(a.code === homeAirport),
  );
  const found = useApiQuery(
    'GET /airports',
    { query: { q: search.q, watched } },
    { enabled: !!search.q, persist: false },
  );
  const choiceOf = ({
    code,
    icao,
    city,
    name,
    country,
    closed,
    aliases,
  }: Omit<AirportSummary, 'iata'> & { aliases?: string[] }) => ({
    value: code,
    title: format.city(city),
    subtitle: `${name} · ${closed ? t('closed') : country}`,
    code,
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

export function AirportPicker({ watched, ...props }: PickerProps & Reach) {
  const code = props.value ?? '';
  const city = useFormat().city(useAirport(code)?.city);
  return (
    <PickerField
      {...props}
      text={city ? `${code} · ${city}` : code}
      sheet={(sheet) => <AirportSheet {...sheet} watched={watched} />}
    />
  );
}

interface AirportsPickerProps extends LabelProps {
  /** None means all. */
  value: string[];
  onChange: (airports: string[]) => void;
}

/** Any number of the watched airports. */
export function AirportsPicker({ value, onChange, ...label }: AirportsPickerProps) {
  const t = usePickerTexts();
  const [open, setOpen] = useState(false);
  return (
    <Labelled {...label}>
      <ChipRow wrap>
        <Chip label={t('allAirports')} selected={!value.length} onPress={() => onChange([])} />
        {value.map((code) => (
          <Chip
            key={code}
            mono
            selected
            label={code}
            removeLabel={t('remove', { name: code })}
            onRemove={() => onChange(value.filter((other) => other !== code))}
          />
        ))}
        <Chip icon={Plus} label={t('addAirport')} onPress={() => setOpen(true)} />
      </ChipRow>
      {open && (
        <AirportSheet
          watched
          title={t('addAirport')}
          onChoose={(code) => onChange([...new Set([...value, code])])}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
