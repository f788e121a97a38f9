/** Never leaves half a character. */
export const cutTo = (length: number, text: string) =>
  text
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
