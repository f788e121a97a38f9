import type { MediaFormat } from '../posts/limits.ts';
import type { FilterName } from './filters.ts';
import type { Layer } from './layers.ts';

export const MAX_STRAIGHTEN_DEGREES = 20;
export const MAX_ZOOM = 8;
export const MAX_STUDIO_PIXELS = 64_000_000;

export interface Crop {
  format: MediaFormat;
  /** The frame's centre, as shares of the upright photo's width and height. */
  x: number;
  y: number;
  /** 1 is the largest frame that fits. */
  zoom: number;
  /** How far the photo is turned clockwise under the frame. */
  degrees: number;
}

/** Each runs from -1 to 1. */
export interface Adjustments {
  exposure: number;
  contrast: number;
  saturation: number;
}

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
