import type { EntriesSort } from '@spotter/domain/logbook/endpoints';
import type { Entry } from '@spotter/domain/logbook/entry';
import { dotted } from '@spotter/domain/text/dotted';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { airlineName, typeName } from '@/features/aircraft';
import { useFormat } from '@/platform/language/format';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { entryLink, notesOf } from './entry-row';
import { useTexts } from './texts';

export interface Sorting {
  sort: EntriesSort;
  order: 'asc' | 'desc';
}

export const LATEST_FIRST: Sorting = { sort: 'date', order: 'desc' };

const WIDTHS: Record<EntriesSort, ViewStyle> = {
  date: { width: 150 },
  registration: { width: 130 },
  type: { flex: 3 },
  airline: { flex: 2.5 },
  airport: { flex: 1 },
  msn: { width: 70 },
};
const SORTS = Object.keys(WIDTHS) as EntriesSort[];

export function TableHead({ sorting, onSort }: { sorting: Sorting; onSort: (sorting: Sorting) => void }) {
  const t = useTexts();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {SORTS.map((sort) => {
        const [isSorted, column] = [sort === sorting.sort, t(`column_${sort}`)];
        const isDescendingNext = isSorted ? sorting.order === 'asc' : sort === 'date';
        return (
          <Touchable
            key={sort}
            aria-label={t(isSorted ? `sorted_${sorting.order}` : 'sortBy', { column })}
            onPress={() => onSort({ sort, order: isDescendingNext ? 'desc' : 'asc' })}
            style={[styles.cell, WIDTHS[sort]]}
          >
            <Text variant="caption" strong color={isSorted ? 'accent' : 'muted'}>
              {column}
            </Text>
            {isSorted && (
              <Icon icon={sorting.order === 'asc' ? ArrowUp : ArrowDown} color="accent" size={14} />
            )}
          </Touchable>
        );
      })}
      <View style={[styles.cell, styles.more]}>
        <Text variant="caption" strong color="muted" numberOfLines={1}>
          {t('column_more')}
        </Text>
      </View>
    </View>
  );
}

export function TableRow({ entry, badge }: { entry: Entry; badge?: ReactNode }) {
  const styles = useStyles();
  const format = useFormat();
  const { registration, type, airline } = entry;
  const cell = (
    style: ViewStyle,
    text: string | null,
    props?: Parameters<typeof Text>[0],
    beside?: ReactNode,
  ) => (
    <View style={[styles.cell, style]}>
      <Text variant="caption" numberOfLines={1} style={styles.words} {...props}>
        {text}
      </Text>
      {beside}
    </View>
  );
  const marks = (
    <>
      {!!entry.livery && <Icon icon={Sparkles} color="livery" size={14} />}
      {!!entry.photoUrl && <Icon icon={Camera} color="muted" size={14} />}
    </>
  );
  return (
    <Touchable testID="entry" href={entryLink(entry)} style={styles.row}>
      {cell(WIDTHS.date, dotted(format.date(entry.day), entry.time?.slice(0, 5)), { color: 'muted' })}
      {cell(WIDTHS.registration, registration ?? '–', { variant: 'body', mono: true, strong: true }, marks)}
      {cell(WIDTHS.type, type ? typeName(type) : entry.model)}
      {cell(WIDTHS.airline, airline ? airlineName(airline) : entry.operator)}
      {cell(WIDTHS.airport, entry.airport ?? entry.place, { mono: !!entry.airport })}
      {cell(WIDTHS.msn, entry.msn, { mono: true })}
      {cell(styles.more, dotted(entry.flightNo, entry.livery, notesOf(entry)), { color: 'muted' }, badge)}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.md, borderBottomWidth: 1, borderColor: colors.line },
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: size.target },
  words: { flexShrink: 1 },
  more: { flex: 4 },
}));
