import { FlashList } from '@shopify/flash-list';
import { matchBursts } from '@spotter/domain/logbook/day/matching';
import { router, usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AirportPicker } from '@/features/aircraft';
import { newId } from '@/platform/data/new-id';
import { toast } from '@/platform/device/toast';
import { Button } from '@/ui/controls/button';
import { goBack } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { VStack } from '@/ui/layout/stack';
import { confirmDiscard } from '@/ui/overlays/dialogs';
import { Notice } from '@/ui/status/notice';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { BurstCard } from './burst-card';
import { BurstSheet } from './burst-sheet';
import { DayNotice } from './day-notice';
import { saveDay } from './save-day';
import { useTexts } from './texts';
import type { Choice, DayBurst, Movement } from './types';
import { useMovements } from './use-movements';

export interface Day {
  bursts: DayBurst[];
  airport: string | null;
  /** The names of files that are no photos or have no time. */
  skipped: string[];
}

const NAMED_FILES = 3;

export function DayMatcher({ bursts, skipped, ...day }: Day) {
  const t = useTexts();
  const [airport, setAirport] = useState(day.airport);
  const [choices, setChoices] = useState<(Choice | undefined)[]>(() => bursts.map(() => undefined));
  const [opened, open] = useState<{ burst: DayBurst; unnamed?: Movement }>();
  const [state, setState] = useState<'matching' | 'saving' | 'saved'>('matching');
  const movements = useMovements(airport, bursts);

  const known = new Map(
    choices.flatMap((choice, index) => (choice?.movement ? [[index, choice.movement] as const] : [])),
  );
  const { correctionMs, suggestions } = matchBursts(bursts, movements.data ?? [], known);
  const confirmed = bursts.flatMap(({ at }, index) => {
    const choice = choices[index];
    return choice ? [{ ...choice, at: at + correctionMs }] : [];
  });
  const draftCount = confirmed.filter(({ frames }) => frames.length > 0).length;

  usePreventRemove(confirmed.length > 0 && state !== 'saved', async ({ repeat }) => {
    if (await confirmDiscard()) repeat();
  });
  useEffect(() => {
    if (state === 'saved') goBack('/logbook');
  }, [state]);

  const choose = (burst: DayBurst, choice?: Choice) =>
    setChoices((before) => before.map((each, index) => (bursts[index] === burst ? choice : each)));

  function confirm(burst: DayBurst, registration: string, movement?: Movement) {
    const frames = choices[bursts.indexOf(burst)]?.frames ?? [];
    choose(burst, { entryId: newId(), registration, movement, frames });
    open(undefined);
  }

  function changeAirport(next: string | null) {
    setAirport(next);
    // The registrations were read from the photos and stay; the movements were the other airport's.
    if (next !== airport) setChoices(choices.map((choice) => choice && { ...choice, movement: undefined }));
  }

  async function save() {
    setState('saving');
    const toDrafts =
      draftCount > 0 ? { label: t('toDrafts'), onPress: () => router.navigate('/compose') } : undefined;
    try {
      await saveDay(airport, confirmed);
      toast.success(t('saved', { count: confirmed.length }), toDrafts);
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
          {draftCount > 0 && (
            <Text variant="caption" color="muted" center>
              {t('drafts', { count: draftCount })}
            </Text>
          )}
          <Button
            label={t('save', { count: confirmed.length })}
            disabled={confirmed.length === 0}
            loading={state !== 'matching'}
            onPress={save}
          />
        </>
      }
    >
      <FlashList
        data={bursts}
        extraData={suggestions}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <VStack style={styles.header}>
            <AirportPicker label={t('airport')} value={airport} onChange={changeAirport} />
            <DayNotice movements={movements} correctionMs={known.size > 0 ? correctionMs : null} />
            {skipped.length > 0 && <Notice text={t('skipped', { count: skipped.length, names })} />}
          </VStack>
        }
        renderItem={({ item: burst, index }) => (
          <BurstCard
            burst={burst}
            correctionMs={correctionMs}
            suggestions={suggestions[index] ?? []}
            choice={choices[index]}
            onConfirm={(movement) =>
              movement.registration
                ? confirm(burst, movement.registration, movement)
                : open({ burst, unnamed: movement })
            }
            onChange={(choice) => choose(burst, choice)}
            onOpen={() => open({ burst })}
          />
        )}
      />
      {opened && (
        <BurstSheet
          {...opened}
          correctionMs={correctionMs}
          movements={movements.data ?? []}
          onConfirm={(registration, movement) => confirm(opened.burst, registration, movement)}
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
