import { linesOf } from '@spotter/domain/logbook/day/lines';
import { matchDay } from '@spotter/domain/logbook/day/matching';
import { useState } from 'react';
import { newId } from '@/platform/data/new-id';
import type { Choice, DayBurst, Movement } from './types';
import { useMovements } from './use-movements';
import { useReading } from './use-reading';

/** Of two aircraft in one burst, the files' names say nothing about the burst as a whole. */
function namedIn({ frames }: DayBurst) {
  const [named, ...others] = new Set(frames.flatMap(({ subject }) => subject?.registrations[0] ?? []));
  return others.length === 0 ? named : undefined;
}

/** A day's bursts with all that is known of them, and the member's choices. */
export function useDay(bursts: DayBurst[], airport: string | null) {
  const [choices, setChoices] = useState<ReadonlyMap<DayBurst, Choice | undefined>>(new Map());
  const [agreedMs, agreeToClock] = useState(0);
  const [now] = useState(() => Date.now());
  const board = useMovements(airport, bursts);
  const reading = useReading();

  const given = new Map([...choices.values()].map((choice) => [choice?.unnamed, choice?.registration]));
  const movements = (board.data?.movements ?? []).map((movement) =>
    given.has(movement) ? { ...movement, registration: given.get(movement) ?? null } : movement,
  );
  const clues = bursts.map((burst) => ({
    at: burst.at,
    confirmed: choices.get(burst)?.registration,
    named: namedIn(burst),
    evidence: reading.evidence.get(burst),
  }));
  const { clock, matches, movementOf, flightsOf } = matchDay({ bursts: clues, movements, now, agreedMs });

  const rows = bursts.map((burst, index) => {
    const choice = choices.get(burst);
    const { suggestions = [], isSure = false } = matches[index] ?? {};
    return { burst, suggestions, isSure, choice, movement: choice && movementOf(choice.registration, burst) };
  });
  const seen = rows.flatMap(({ burst, choice, movement }) => {
    if (!choice) return [];
    const aircraft = movement ?? flightsOf(choice.registration)[0];
    return {
      ...choice,
      at: burst.at + clock.correctionMs,
      flight: movement && { id: movement.sightingId, flightNo: movement.flightNo },
      type: aircraft?.typeIcao ?? undefined,
      airline: aircraft?.airlineIcao ?? undefined,
      location: burst.frames.find(({ capture }) => capture.point)?.capture.point ?? null,
    };
  });

  const choose = (burst: DayBurst, choice?: Choice) =>
    setChoices((before) => new Map(before).set(burst, choice));
  const confirm = (burst: DayBurst, registration: string, unnamed?: Movement) =>
    choose(burst, { id: newId(), registration, unnamed, frames: choices.get(burst)?.frames ?? [] });

  return {
    board,
    movements,
    reading,
    clock,
    doubted:
      clock.doubt &&
      (clues[clock.doubt.burst]?.confirmed ?? matches[clock.doubt.burst]?.suggestions[0]?.registration),
    rows,
    seen,
    lines: linesOf(seen, board.data?.logged ?? [], airport),
    hasAgreed: agreedMs !== 0,
    agreeToClock,
    choose,
    confirm,
  };
}

export type MatchedDay = ReturnType<typeof useDay>;
export type DayRow = MatchedDay['rows'][number];
