import type { ChooseOptions, ChosenFile } from './types';

const ACCEPTED = {
  image: 'image/*,.heic,.heif,.hif,.avif,.cr2,.cr3,.nef,.arw,.dng,.raf,.orf,.rw2,.pef',
  gif: 'image/gif',
  video: 'video/*,.mov,.mts,.m2ts',
};

/** Expo's web picker decodes every file before it answers, which a day's photos cannot afford. */
export const chooseFiles = ({ kinds, limit }: ChooseOptions) =>
  new Promise<ChosenFile[]>((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    input.multiple = limit > 1;
    input.accept = kinds.map((kind) => ACCEPTED[kind]).join();
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], (file) => ({ name: file.name, file })));
      input.remove();
    };
    // Safari forgets an input that is not in the document while its dialog is open.
    document.body.append(input);
    input.click();
  });
