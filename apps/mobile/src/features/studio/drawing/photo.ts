import { Skia, type SkImage } from '@shopify/react-native-skia';
import type { Gamut } from '@spotter/domain/capture/photo';
import type { Own } from './owning';

/** An upright picture. `gamut` is what its numbers still have to be converted from. */
export interface Photo {
  image: SkImage;
  gamut: Gamut;
}

export const sizeOf = ({ image }: Photo) => ({ width: image.width(), height: image.height() });

// prettier-ignore
const TO_LINEAR_SRGB = {
  p3: [1.2249, -0.2249, 0, 0, 0,   -0.0421, 1.0421, 0, 0, 0,   -0.0196, -0.0786, 1.0983, 0, 0,   0, 0, 0, 1, 0],
  adobe: [1.3984, -0.3984, 0, 0, 0,   0, 1, 0, 0, 0,   0, -0.0429, 1.0429, 0, 0,   0, 0, 0, 1, 0],
};

/** Converts to sRGB where that is still needed, then applies the colour matrix. */
export function colourFilter(gamut: Gamut, matrix: number[], own: Own) {
  const { ColorFilter } = Skia;
  const look = own(ColorFilter.MakeMatrix(matrix));
  if (gamut === 'srgb') return look;
  const outermostFirst = [
    own(ColorFilter.MakeLinearToSRGBGamma()),
    own(ColorFilter.MakeMatrix(TO_LINEAR_SRGB[gamut])),
    own(ColorFilter.MakeSRGBToLinearGamma()),
  ];
  return outermostFirst.reduce((outer, inner) => own(ColorFilter.MakeCompose(outer, inner)), look);
}

export function decodeWithSkia(bytes: Uint8Array) {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error('Skia cannot read this picture.');
  return image;
}
