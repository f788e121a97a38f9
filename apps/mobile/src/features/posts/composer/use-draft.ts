import { MAX_POST_IMAGES } from '@spotter/domain/posts/limits';
import { useRef, useState } from 'react';
import { keepFile } from '@/features/attachments';
import type { StudioResult } from '@/features/studio';
import { newId } from '@/platform/data/new-id';
import { errorText } from '@/platform/language/error-text';
import { chooseFiles } from '@/platform/media/choose-files';
import { inspectFiles } from '@/platform/media/inspect-files';
import { refusalText } from '@/platform/media/pick-media';
import type { ChosenFile } from '@/platform/media/types';
import { fileStore } from '@/platform/storage/file-store';
import { admit, isEmpty, withFiles, withoutFile, type Draft, type DraftFile } from './draft';
import { dropFiles, forgetDraft, keepMedia, saveDraft } from './drafts';
import { useTexts } from './texts';

const KINDS = ['image', 'video'] as const;

/** A draft that is stored with every change, and whose files are stored before it names them. */
export function useDraft(initial: Draft) {
  const t = useTexts();
  const [draft, setDraft] = useState(initial);
  const [problems, setProblems] = useState<string[]>([]);
  const [readings, setReadings] = useState(0);
  const latest = useRef(initial);
  const isReleased = useRef(false);
  const lastReading = useRef<Promise<unknown>>(undefined);
  const report = (error: unknown) => setProblems([errorText(error)]);

  async function store(next: Draft) {
    if (isReleased.current) return;
    latest.current = next;
    setDraft(next);
    return isEmpty(next) ? forgetDraft(next.id) : saveDraft(next);
  }

  const change = (fields: Partial<Draft>) => store({ ...latest.current, ...fields }).catch(report);
  const withFile = (id: string, fields: Partial<DraftFile>) => ({
    ...latest.current,
    files: latest.current.files.map((file) => (file.id === id ? { ...file, ...fields } : file)),
  });

  async function read(chosen: ChosenFile[]) {
    const { picked, refused } = await inspectFiles(chosen, {
      kinds: KINDS,
      withPlace: true,
      withSubject: true,
    });
    const { admitted, refusal } = admit(latest.current.files, picked);
    setProblems([...refused.slice(0, MAX_POST_IMAGES).map(refusalText), ...(refusal ? [t(refusal)] : [])]);
    const kept = await keepMedia(admitted);
    await change(withFiles(latest.current, [...latest.current.files, ...kept]));
  }

  /** In turn, so that two quick drops cannot both take the last place. */
  async function add(chosen: ChosenFile[]) {
    if (chosen.length === 0) return;
    setReadings((count) => count + 1);
    lastReading.current = Promise.resolve(lastReading.current)
      .then(() => read(chosen))
      .catch(report);
    await lastReading.current;
    setReadings((count) => count - 1);
  }

  return {
    draft,
    problems,
    isReading: readings > 0,
    change,
    add,
    /** Once `handOver` has published or deleted it, a late change, such as a field's blur, must not store it again. */
    async release(handOver: () => Promise<void>) {
      isReleased.current = true;
      await handOver().catch((error: unknown) => {
        isReleased.current = false;
        throw error;
      });
    },
    async pick() {
      const room = MAX_POST_IMAGES - draft.files.length;
      await add(
        await chooseFiles({ kinds: draft.files.length > 0 ? ['image'] : KINDS, limit: Math.max(1, room) }),
      );
    },
    async remove(file: DraftFile) {
      setProblems([]);
      await store(withoutFile(latest.current, file.id)).then(() => dropFiles([file]), report);
    },
    setCover: (id: string, coverTimeMs: number) => store(withFile(id, { coverTimeMs })).catch(report),
    async setEdit(file: DraftFile, result: StudioResult | null) {
      const edited = result ? { id: newId(), bytes: result.jpeg.length, edit: result.edit } : undefined;
      if (edited && result) await keepFile(edited.id, result.jpeg);
      await store(withFile(file.id, { edited }));
      if (file.edited) await fileStore.drop(file.edited.id);
    },
  };
}

export type DraftEditor = ReturnType<typeof useDraft>;
