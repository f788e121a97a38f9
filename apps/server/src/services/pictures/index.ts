import { defineService } from '../../core/context.ts';
import { wikimediaCommons } from './commons.ts';
import { fetchesPhotos } from './source.ts';

export const photoSource = defineService(({ settings }) =>
  fetchesPhotos(settings) ? wikimediaCommons(settings) : null,
);
