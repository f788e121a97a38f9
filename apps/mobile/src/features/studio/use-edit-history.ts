import type { Edit } from '@spotter/domain/studio/edit';
import { redo, settle, startHistory, undo } from '@spotter/domain/studio/history';
import type { Layer } from '@spotter/domain/studio/layers';
import { useState } from 'react';

type Change = (edit: Edit) => Partial<Edit>;

export function useEditHistory(initial: Edit) {
  const [history, setHistory] = useState(() => startHistory(initial));
  const preview = (change: Change) =>
    setHistory((now) => ({ ...now, shown: { ...now.shown, ...change(now.shown) } }));

  return {
    edit: history.shown,
    canUndo: settle(history).past.length > 0,
    canRedo: history.future.length > 0,
    /** Shows a change while a finger or slider still moves. `settle` then makes it one step. */
    preview,
    changeLayer: (id: string, change: (layer: Layer) => Layer) =>
      preview(({ layers }) => ({ layers: layers.map((layer) => (layer.id === id ? change(layer) : layer)) })),
    settle: () => setHistory(settle),
    apply(change: Change) {
      setHistory(settle);
      preview(change);
      setHistory(settle);
    },
    undo: () => setHistory(undo),
    redo: () => setHistory(redo),
  };
}

export type EditHistory = ReturnType<typeof useEditHistory>;
