import { textOfCode } from '../language/error-text';
import '../outbox/texts';
import { defineTexts } from '../language/texts';
import { chooseFiles } from './choose-files';
import { inspectFiles, type InspectOptions } from './inspect-files';
import type { ChooseOptions, Refusal } from './types';

const texts = defineTexts('media', {
  de: {
    too_large: 'Die Datei ist größer als {{limit}} MB.',
    too_long: 'Ein Video darf höchstens {{limit}} Minuten lang sein.',
  },
  en: {
    too_large: 'The file is larger than {{limit}} MB.',
    too_long: 'A video can be {{limit}} minutes long at most.',
  },
});

/** Call it straight from a press: browsers open their file dialog only then. */
export const pickMedia = async (options: ChooseOptions & InspectOptions) =>
  inspectFiles(await chooseFiles(options), options);

export function refusalText(refusal: Refusal) {
  const reason =
    'limit' in refusal
      ? texts.translate(refusal.reason, { limit: refusal.limit })
      : textOfCode(refusal.reason);
  return `${refusal.name}: ${reason}`;
}
