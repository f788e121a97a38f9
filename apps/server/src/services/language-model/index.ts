import { defineService } from '../../core/context.ts';
import { replicate } from './replicate.ts';

export interface LanguageModel {
  /** Rejects on any failure, and after 20 seconds. */
  complete(request: { system: string; prompt: string }): Promise<string>;
}

export const languageModel = defineService<LanguageModel | null>(({ settings }) =>
  settings.REPLICATE_TOKEN ? replicate(settings) : null,
);
