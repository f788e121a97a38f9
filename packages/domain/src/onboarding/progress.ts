export const STEPS = ['profile', 'homeAirport', 'alert', 'post', 'friend'] as const;

// prettier-ignore
export const TIP_AREAS = [
  'feed', 'today', 'map', 'community', 'profile', 'alerts', 'logbook', 'collection',
  'chat', 'events', 'forum', 'trips', 'live', 'lounge',
] as const;

export type Step = (typeof STEPS)[number];
export type TipArea = (typeof TIP_AREAS)[number];

export const nextStep = (done: readonly Step[]) => STEPS.find((step) => !done.includes(step));
