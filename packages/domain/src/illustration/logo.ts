/** An aircraft in a viewfinder, on a square of 96. The app icons are drawn from it too. */
export const LOGO = {
  ground: '#0A58B5',
  frame: '#9CCFFF',
  ink: '#FFFFFF',
  viewfinder:
    'M18 32v-8a6 6 0 0 1 6-6h8M64 18h8a6 6 0 0 1 6 6v8M78 64v8a6 6 0 0 1-6 6h-8M32 78h-8a6 6 0 0 1-6-6v-8',
  aircraft:
    'M48 21c2.4 0 3.8 3.6 3.8 7.5V40L73 54v5l-21.2-6.5-.8 11.5 7 5.5V73l-10-2.5L38 73v-3.5l7-5.5-.8-11.5L23 59v-5l21.2-14V28.5c0-3.9 1.4-7.5 3.8-7.5z',
  climb: 'rotate(45 48 48)',
};
