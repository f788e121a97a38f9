import type { Attachment } from '@spotter/domain/attachments/attachment';

const [TALLEST, WIDEST] = [4 / 5, 2.4];

export const aspectOf = ({ width, height }: Attachment) => (width && height ? width / height : 3 / 2);

/** The shape of its frame in a list, where a tower or a panorama would take too much or too little room. */
export const frameAspectOf = (attachment: Attachment) =>
  Math.min(WIDEST, Math.max(TALLEST, aspectOf(attachment)));

/** 1:05 */
export function playingTime(milliseconds: number) {
  const seconds = Math.round(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
