import { dotted } from '../text/dotted.ts';
import type { Camera } from './attachment.ts';

/** "Canon EOS R5", although the camera says Canon twice and Nikon calls itself NIKON CORPORATION. */
export function cameraName({ make = '', model = '' }: Camera) {
  const [brand = ''] = make.split(' ');
  return model.toLowerCase().startsWith(brand.toLowerCase()) ? model : `${brand} ${model}`.trim();
}

export function cameraSettings({ focalLengthMm, aperture, exposureSeconds, iso }: Camera, locale: string) {
  const { format } = new Intl.NumberFormat(locale, { maximumFractionDigits: 1, useGrouping: false });
  const exposure = (seconds: number) => (seconds < 0.3 ? `1/${Math.round(1 / seconds)}` : format(seconds));
  return dotted(
    focalLengthMm && `${format(focalLengthMm)} mm`,
    aperture && `f/${format(aperture)}`,
    exposureSeconds && `${exposure(exposureSeconds)} s`,
    iso && `ISO ${iso}`,
  );
}
