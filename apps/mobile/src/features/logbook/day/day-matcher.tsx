import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AirportPicker } from '@/features/aircraft';
import { toast } from '@/platform/device/toast';
import { Button } from '@/ui/controls/button';
import { goBack } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { VStack } from '@/ui/layout/stack';
import { useAskBeforeLeaving } from '@/ui/layout/use-ask-before-leaving';
import { Notice } from '@/ui/status/notice';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { BurstCard } from './burst-card';
import { BurstSheet } from './burst-sheet';
import { DayNotice } from './day-notice';
import { ReadingCard } from './reading-card';
import { saveDay } from './save-day';
import { useTexts } from './texts';
import type { DayBurst, DaySuggestion, Movement } from './types';
import { useDay } from './use-day';

export interface Day {
  bursts: DayBurst[];
  airport: string | null;
  /** The names of files that are no photos or have no time. */
  skipped: string[];
}

const NAMED_FILES = 3;

export function DayMatcher({ bursts, skipped, ...picked }: Day) {
  const t = useTexts();
  const [airport, setAirport] = useState(picked.airport);
  const [opened, open] = useState<{ burst: DayBurst; unnamed?: Movement }>();
  const [state, setState] = useState<'matching' | 'saving' | 'saved'>('matching');
  const day = useDay(bursts, airport);
  const { rows, seen, lines, reading, clock } = day;

  const sure = rows.filter(({ choice, isSure }) => !choice && isSure);
  const doubtful = rows.filter(({ choice, isSure }) => !choice && !isSure).map(({ burst }) => burst);
  const unread = doubtful.filter((burst) => !reading.evidence.has(burst));
  // Only what the one tap has confirmed is put away, so that no card vanishes under the member's finger.
  const [putAway, setPutAway] = useState<DayBurst[]>([]);
  const draftCount = seen.filter(({ frames }) => frames.length > 0).length;
  const entryCount = new Set(lines.entryIds).size;

  useAskBeforeLeaving(seen.length > 0 && state !== 'saved');
  useEffect(() => {
    if (state === 'saved') goBack('/logbook');
  }, [state]);

  function confirm(burst: DayBurst, { registration, movement }: DaySuggestion) {
    if (registration) day.confirm(burst, registration);
    else open({ burst, unnamed: movement });
  }

  function confirmSure() {
    for (const { burst, suggestions } of sure) if (suggestions[0]) confirm(burst, suggestions[0]);
    setPutAway([...putAway, ...sure.map(({ burst }) => burst)]);
  }

  async function save() {
    setState('saving');
    const toDrafts =
      draftCount > 0 ? { label: t('toDrafts'), onPress: () => router.navigate('/compose') } : undefined;
    try {
      await saveDay(airport, day);
      toast.success(t('saved', { count: lines.added.length }), toDrafts);
      setState('saved');
    } catch (error) {
      toast.error(error);
      setState('matching');
    }
  }

  const photoCount = bursts.reduce((sum, { frames }) => sum + frames.length, 0);
  const names = skipped.slice(0, NAMED_FILES).join(', ') + (skipped.length > NAMED_FILES ? ' …' : '');

  return (
    <Screen
      title={t('title')}
      subtitle={`${t('photos', { count: photoCount })} · ${t('bursts', { count: bursts.length })}`}
      width="form"
      scroll={false}
      footer={
        <>
          {entryCount > lines.added.length && (
            <Text variant="caption" color="muted" center>
              {t('alreadyLogged', { count: entryCount - lines.added.length })}
            </Text>
          )}
          {draftCount > 0 && (
            <Text variant="caption" color="muted" center>
              {t('drafts', { count: draftCount })}
            </Text>
          )}
          <Button
            label={t('save', { count: entryCount })}
            disabled={entryCount === 0}
            loading={state !== 'matching'}
            onPress={save}
          />
        </>
      }
    >
      <FlashList
        data={rows.filter(({ burst }) => !putAway.includes(burst))}
        keyExtractor={({ burst }) => String(burst.at)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <VStack style={styles.header}>
            <AirportPicker label={t('airport')} value={airport} onChange={setAirport} />
            <ReadingCard
              state={reading.state}
              unread={unread.length}
              sure={sure.length}
              doubtful={doubtful.length}
              onStart={() => reading.start(unread)}
              onStop={reading.stop}
              onConfirmSure={confirmSure}
            />
            <DayNotice day={day} />
            {skipped.length > 0 && <Notice text={t('skipped', { count: skipped.length, names })} />}
            {putAway.length > 0 && (
              <Button
                variant="text"
                label={t('showConfirmed', { count: putAway.length })}
                onPress={() => setPutAway([])}
              />
            )}
          </VStack>
        }
        renderItem={({ item: row }) => (
          <BurstCard
            {...row}
            correctionMs={clock.correctionMs}
            onConfirm={(suggestion) => confirm(row.burst, suggestion)}
            onChange={(choice) => day.choose(row.burst, choice)}
            onOpen={() => open({ burst: row.burst })}
          />
        )}
      />
      {opened && (
        <BurstSheet
          {...opened}
          correctionMs={clock.correctionMs}
          movements={day.movements}
          onConfirm={(registration, unnamed) => {
            day.confirm(opened.burst, registration, unnamed);
            open(undefined);
          }}
          onClose={() => open(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter },
  header: { paddingBottom: space.lg },
});
