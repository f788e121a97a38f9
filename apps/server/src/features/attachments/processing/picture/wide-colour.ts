/** How a HEIF file says what its numbers mean, with the codes of ITU-T H.273. */
export interface Nclx {
  primaries: number;
  transfer: number;
  matrix: number;
  isFullRange: boolean;
}

const [BT2020, DISPLAY_P3] = [9, 12];
const [PQ, HLG] = [16, 18];
/** Where HDR puts paper white (ITU-R BT.2408). */
const WHITE_NITS = 203;
/** Light above this share of white is eased into what is left. */
const KNEE = 0.8;
const OUTPUT_STEPS = 8191;

type Matrix = [number, number, number, number, number, number, number, number, number];
const UNCHANGED: Matrix = [1, 0, 0, 0, 1, 0, 0, 0, 1];
const TO_SRGB: Record<number, Matrix> = {
  [BT2020]: [1.6605, -0.5876, -0.0728, -0.1246, 1.1329, -0.0083, -0.0182, -0.1006, 1.1187],
  [DISPLAY_P3]: [1.2249, -0.2249, 0, -0.0421, 1.0421, 0, -0.0196, -0.0786, 1.0983],
};

function fromPq(code: number) {
  const root = code ** (32 / 2523);
  return (
    (10_000 / WHITE_NITS) *
    (Math.max(root - 107 / 128, 0) / (2413 / 128 - (2392 / 128) * root)) ** (8192 / 1305)
  );
}

/** As a screen of 1,000 nits shows it. */
function fromHlg(code: number) {
  const scene = code <= 0.5 ? code ** 2 / 3 : (Math.exp((code - 0.55991073) / 0.17883277) + 0.28466892) / 12;
  return (1000 / WHITE_NITS) * scene ** 1.2;
}

const fromSrgb = (code: number) => (code <= 0.04045 ? code / 12.92 : ((code + 0.055) / 1.055) ** 2.4);
const toSrgb = (light: number) => (light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055);

const isHdr = ({ transfer }: Nclx) => transfer === PQ || transfer === HLG;

/** Gives it back if it must be converted here: libvips knows only ICC profiles, and no profile describes HDR. */
export const wideColourOf = (nclx: Nclx | undefined, hasProfile: boolean) =>
  nclx && (isHdr(nclx) || (!hasProfile && nclx.primaries in TO_SRGB)) ? nclx : undefined;

/** Gives a function that turns RGB samples from 0 to `highest` into 8-bit sRGB. */
export function converterFrom(nclx: Nclx, highest: number) {
  const toLight = { [PQ]: fromPq, [HLG]: fromHlg }[nclx.transfer] ?? fromSrgb;
  const light = Float32Array.from({ length: highest + 1 }, (_, code) => toLight(code / highest));
  const output = Uint8Array.from({ length: OUTPUT_STEPS + 1 }, (_, step) =>
    Math.round(255 * toSrgb(step / OUTPUT_STEPS)),
  );
  const encode = (value: number) =>
    output[Math.min(OUTPUT_STEPS, Math.max(0, Math.round(value * OUTPUT_STEPS)))] ?? 0;
  const [rr, rg, rb, gr, gg, gb, br, bg, bb] = TO_SRGB[nclx.primaries] ?? UNCHANGED;
  const knee = isHdr(nclx) ? KNEE : Infinity;

  return (samples: Uint16Array) => {
    const pixels = Buffer.allocUnsafe(samples.length);
    const lightAt = (at: number) => light[samples[at] ?? 0] ?? 0;
    for (let at = 0; at < samples.length; at += 3) {
      const r = lightAt(at);
      const g = lightAt(at + 1);
      const b = lightAt(at + 2);
      const red = rr * r + rg * g + rb * b;
      const green = gr * r + gg * g + gb * b;
      const blue = br * r + bg * g + bb * b;
      // All three are dimmed alike, which keeps the hue.
      const peak = Math.max(red, green, blue);
      const gain = peak > knee ? (knee + (1 - knee) * Math.tanh((peak - knee) / (1 - knee))) / peak : 1;
      pixels[at] = encode(red * gain);
      pixels[at + 1] = encode(green * gain);
      pixels[at + 2] = encode(blue * gain);
    }
    return pixels;
  };
}
