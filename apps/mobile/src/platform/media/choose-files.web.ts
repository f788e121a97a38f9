import { askForFiles } from './file-input.web';
import type { ChooseOptions, ChosenFile } from './types';

const ACCEPTED = {
  image: 'image/*,.heic,.heif,.hif,.avif,.cr2,.cr3,.nef,.arw,.dng,.raf,.orf,.rw2,.pef',
  gif: 'image/gif',
  video: 'video/*,.mov,.mts,.m2ts',
};

/** Expo's web picker decodes every file before it answers, which a day's photos cannot afford. */
export async function chooseFiles({ kinds, limit }: ChooseOptions): Promise<ChosenFile[]> {
  const files = await askForFiles({
    multiple: limit > 1,
    accept: kinds.map((kind) => ACCEPTED[kind]).join(),
  });
  return files.map((file) => ({ name: file.name, file }));
}
