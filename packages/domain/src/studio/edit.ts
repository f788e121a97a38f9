import type { Adjustments, FilterName } from './filters.ts';
import type { Crop } from './geometry.ts';
import type { Layer } from './layers.ts';

export const MAX_STUDIO_PIXELS = 64_000_000;

/** A recipe that is free of any resolution, so that preview and export cannot disagree. */
export interface Edit {
  crop: Crop;
  filter: FilterName;
  adjustments: Adjustments;
  layers: Layer[];
  signature: string | null;
}

export const NO_EDIT: Edit = {
  crop: { format: 'original', x: 0.5, y: 0.5, zoom: 1, degrees: 0 },
  filter: 'none',
  adjustments: { exposure: 0, contrast: 0, saturation: 0 },
  layers: [],
  signature: null,
};

/** An edit that changes no pixel is never rendered, so the photo uploads byte for byte. */
export function changesPixels({ crop, filter, adjustments, layers, signature }: Edit) {
  const isCropped = crop.format !== 'original' || crop.zoom !== 1 || crop.degrees !== 0;
  const isAdjusted = filter !== 'none' || Object.values(adjustments).some((amount) => amount !== 0);
  return isCropped || isAdjusted || layers.length > 0 || Boolean(signature);
}
