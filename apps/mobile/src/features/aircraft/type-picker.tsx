import { aircraftTypes, type AircraftType } from '@spotter/domain/aircraft/aircraft-types';
import { fold } from '@spotter/domain/text/fold';
import { useApiQuery } from '@/platform/data/queries';
import { typeName } from './names';
import {
  ChoiceSheet,
  PickerField,
  useSearchText,
  type Choice,
  type PickerProps,
  type SheetProps,
} from './picker';
import { usePickerTexts } from './texts';

const BY_NAME = [...aircraftTypes].sort(
  (a, b) =>
    Number(b.category === 'airliner') - Number(a.category === 'airliner') || a.name.localeCompare(b.name),
);

interface Breadth {
  /** Also offers whole families. Their value is their name, such as "Boeing 747". */
  families?: boolean;
  /** Offered first to whoever searches for one of its `words`. */
  group?: { choice: Choice; words: RegExp };
}

function TypeSheet({ families, group, ...sheet }: SheetProps & Breadth) {
  const t = usePickerTexts();
  const search = useSearchText();
  const found = useApiQuery(
    'GET /aircraft-types',
    { query: { q: search.q } },
    { enabled: !!search.q, persist: false },
  );

  const choicesOf = (types: Pick<AircraftType, 'icao' | 'name' | 'family'>[]) =>
    types.flatMap(({ icao, name, family }, index): Choice[] => {
      const type = { value: icao, title: name, code: icao };
      const opensFamily = families && family && types.findIndex((other) => other.family === family) === index;
      if (!opensFamily) return [type];
      const whole = { value: family, title: family, subtitle: t('family') };
      const wantsFamily = types.filter((other) => other.family === family).length > 1;
      return wantsFamily ? [whole, type] : [type, whole];
    });

  const offered = group?.words.test(fold(search.text)) ? [group.choice] : [];
  return (
    <ChoiceSheet
      {...sheet}
      prompt={t('typeSearch')}
      search={search}
      shipped={choicesOf(BY_NAME)}
      found={offered.length > 0 || found.data ? [...offered, ...choicesOf(found.data ?? [])] : undefined}
      isSearching={found.isFetching}
    />
  );
}

export function TypePicker({ families, group, ...props }: PickerProps & Breadth) {
  return (
    <PickerField
      {...props}
      text={props.value && typeName(props.value)}
      sheet={(sheet) => <TypeSheet {...sheet} families={families} group={group} />}
    />
  );
}
