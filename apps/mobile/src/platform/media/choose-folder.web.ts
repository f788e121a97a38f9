import type { chooseFolder as onPhones } from './choose-folder';
import { askForFiles } from './file-input.web';

export const chooseFolder: typeof onPhones = async () => {
  const files = await askForFiles({ webkitdirectory: true });
  if (files.length === 0) return null;
  return files.map((file) => ({ name: file.name, path: file.webkitRelativePath || file.name, file }));
};
