import { evidenceOf } from '@spotter/domain/reading/picture/evidence';
import { identify, isSure } from '@spotter/domain/reading/picture/identify';
import { useState } from 'react';
import { READ_LANES, readFrame } from '@/features/reading';
import { inLanes } from '../in-lanes';
import { withPhoto } from './open-photo';
import type { FolderPhoto } from './scan-folder';
import { useStoppable } from './use-stoppable';

/** What the member, or the picture, says that photos show. By the photo's id. */
export function useNaming() {
  const [typed, setTyped] = useState<ReadonlyMap<string, string[]>>(new Map());
  const [read, setRead] = useState<ReadonlyMap<string, { registration?: string; isSure: boolean }>>(
    new Map(),
  );
  const reading = useStoppable();

  async function readPicture({ id, source }: FolderPhoto, signal: AbortSignal) {
    const inscriptions = await withPhoto(source, (photo) => readFrame(photo, signal));
    if (signal.aborted) return;
    const [best] = identify(evidenceOf(inscriptions ?? []));
    const registration = best?.isRead ? best.registration : undefined;
    setRead((before) => new Map(before).set(id, { registration, isSure: isSure(best) }));
  }

  /** A doubtful reading names nothing until the member has taken it. */
  function named(photo: FolderPhoto) {
    const { registration, isSure } = read.get(photo.id) ?? {};
    const registrations = typed.get(photo.id) ?? (isSure && registration ? [registration] : undefined);
    return registrations ? { ...photo, registrations } : photo;
  }

  return {
    named,
    reading,
    isTouched: typed.size + read.size > 0,
    isAnswered: ({ id }: FolderPhoto) => typed.has(id) || read.has(id),
    suggestionFor: ({ id }: FolderPhoto) => (typed.has(id) ? undefined : read.get(id)?.registration),
    name: ({ id }: FolderPhoto, registrations: string[]) =>
      setTyped((before) => new Map(before).set(id, registrations)),
    readPictures: (photos: FolderPhoto[]) =>
      reading.start((signal) => inLanes(photos, READ_LANES, signal, (photo) => readPicture(photo, signal))),
  };
}

export type Naming = ReturnType<typeof useNaming>;
