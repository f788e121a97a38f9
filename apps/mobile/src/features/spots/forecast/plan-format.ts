import type { DayPlan } from '@spotter/domain/spots/forecast/day-plan';
import { defineFormat } from '@/platform/storage/record-store';

const withStanding = <Ranked extends { spot: object }>(ranked: Ranked) => ({
  ...ranked,
  spot: { ...ranked.spot, unconfirmed: false, fromOsm: false },
});

export const planFormat = defineFormat<DayPlan & { id: string }>('plans', [
  // Format 1 had no outlook and no usual arrivals, and all its flights and spots were confirmed.
  (plan: DayPlan) => ({
    ...plan,
    spells: [],
    usual: [],
    stints: plan.stints.map((stint) => ({
      ...stint,
      litSide: null,
      best: stint.best && withStanding(stint.best),
    })),
    entries: plan.entries.map(({ sighting, advice }) => ({
      advice: { ...advice, litSide: null, spots: advice.spots.map(withStanding) },
      sighting: {
        ...sighting,
        certainty: 'confirmed',
        reason: null,
        divertedFrom: null,
        traits: sighting.reasons.filter((reason) => reason === 'rare'),
        regular: false,
        lastHereOn: null,
        alerted: false,
      },
    })),
  }),
]);
