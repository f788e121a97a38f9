/** Each runs from -1 to 1. */
export interface Adjustments {
  exposure: number;
  contrast: number;
  saturation: number;
}

interface Look extends Partial<Adjustments> {
  /** Gains for red, green and blue. */
  tint?: [number, number, number];
  /** How far black is lifted. */
  fade?: number;
}

const LOOKS = {
  none: {},
  clear: { contrast: 0.2, saturation: 0.15 },
  warm: { saturation: 0.08, tint: [1.08, 1.01, 0.9] },
  slide: { exposure: -0.05, contrast: 0.35, saturation: 0.35 },
  mono: { contrast: 0.1, saturation: -1 },
  dehaze: { exposure: -0.1, contrast: 0.45, saturation: 0.1, tint: [1.02, 1, 0.97] },
  cool: { contrast: 0.08, tint: [0.92, 1, 1.09] },
  golden: { exposure: 0.04, contrast: 0.15, saturation: 0.2, tint: [1.14, 1.02, 0.8] },
  retro: { saturation: -0.3, tint: [1.06, 1, 0.88], fade: 0.09 },
  noir: { exposure: -0.08, contrast: 0.7, saturation: -1 },
} satisfies Record<string, Look>;

export type FilterName = keyof typeof LOOKS;
export const FILTERS = Object.keys(LOOKS) as FilterName[];

const LUMA = [0.2126, 0.7152, 0.0722];
const GAMMA = 2.2;
const MAX_STOPS = 2;

/** A filter and the sliders as one 4 × 5 colour matrix, with offsets from 0 to 1 as Skia takes them. */
export function colourMatrix(filter: FilterName, adjustments: Adjustments): number[] {
  const look: Look = LOOKS[filter];
  const { tint = [1, 1, 1], fade = 0 } = look;
  const gain = 2 ** ((MAX_STOPS * (adjustments.exposure + (look.exposure ?? 0))) / GAMMA);
  const contrast = 2 ** (0.75 * (adjustments.contrast + (look.contrast ?? 0)));
  const saturation = (1 + adjustments.saturation) * (1 + (look.saturation ?? 0));
  const offset = ((1 - contrast) / 2) * (1 - fade) + fade;

  const colourRows = tint.flatMap((channelGain, row) => {
    const mixed = LUMA.map((luma, column) => luma * (1 - saturation) + (row === column ? saturation : 0));
    return [...mixed.map((share) => share * channelGain * gain * contrast * (1 - fade)), 0, offset];
  });
  return [...colourRows, 0, 0, 0, 1, 0];
}
