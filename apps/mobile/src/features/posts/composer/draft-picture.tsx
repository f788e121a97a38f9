import type { ComponentProps } from 'react';
import { LocalPicture } from '@/features/attachments';
import type { DraftFile } from './draft';

/** The picture as it will be published: the edit, or a clip's cover. */
export function DraftPicture({
  file,
  ...props
}: { file: DraftFile } & Omit<ComponentProps<typeof LocalPicture>, 'media'>) {
  const media = file.edited ? ({ id: file.edited.id, kind: 'image', type: 'image/jpeg' } as const) : file;
  return <LocalPicture media={media} timeMs={file.coverTimeMs} {...props} />;
}
