import type { StickerName } from '@spotter/domain/studio/layers';

export const STICKER_BOX = 24;

/** Filled SVG paths, each in a box of 24 by 24. */
export const STICKER_PATHS: Record<StickerName, string> = {
  plane:
    'M12 1c1 0 1.5 1.6 1.5 3v5l9 5.5v2.2l-9-2.7v5l2.7 2v1.8L12 21.8l-4.2 1V21l2.7-2v-5l-9 2.7v-2.2l9-5.5V4c0-1.4.5-3 1.5-3z',
  takeoff: 'M1 11.5l1.8-.6 2.7 2 5-1.7L6 4.6l2.5-.8 7 5.7 4.7-1.5c2.8-.8 3.8 2 1 3L4.7 16.4zM2 19h20v2H2z',
  landing: 'M2.5 5.5l1.8.5 1 3.2 5 1.4V2.5l2.5.7 2.5 8.7 4.8 1.4c2.7.8 2 3.7-.9 3L2.5 11.6zM2 19h20v2H2z',
  sparkle:
    'M10 4q1.2 7.8 9 9-7.8 1.2-9 9-1.2-7.8-9-9 7.8-1.2 9-9zM19 1q.5 3.5 4 4-3.5.5-4 4-.5-3.5-4-4 3.5-.5 4-4z',
  heart: 'M12 21.5C6 17 2 13.5 2 8.7 2 2.5 9.5 1 12 6.3 14.5 1 22 2.5 22 8.7c0 4.8-4 8.3-10 12.8z',
  star: 'M12 1.5l3.1 7 7.6.8-5.7 5.1 1.6 7.5L12 18l-6.6 3.9L7 14.4 1.3 9.3l7.6-.8z',
  arrow: 'M1 10h13V5l9 7-9 7v-5H1z',
  ring: 'M12 1a11 11 0 1 0 0 22 11 11 0 0 0 0-22zm0 1.5a9.5 9.5 0 1 1 0 19 9.5 9.5 0 0 1 0-19z',
};
