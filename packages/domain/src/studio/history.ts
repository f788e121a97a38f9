const MAX_STEPS = 100;

/** `shown` runs ahead of `settled` during a gesture, so that the whole gesture is one step. */
export interface History<State> {
  past: State[];
  settled: State;
  shown: State;
  future: State[];
}

export const startHistory = <State>(state: State): History<State> => ({
  past: [],
  settled: state,
  shown: state,
  future: [],
});

export function settle<State>(history: History<State>): History<State> {
  const { past, settled, shown } = history;
  if (JSON.stringify(shown) === JSON.stringify(settled)) return history;
  return { past: [...past, settled].slice(-MAX_STEPS), settled: shown, shown, future: [] };
}

export function undo<State>(history: History<State>): History<State> {
  const { past, settled, future } = settle(history);
  const previous = past.at(-1);
  if (previous === undefined) return history;
  return { past: past.slice(0, -1), settled: previous, shown: previous, future: [settled, ...future] };
}

export function redo<State>(history: History<State>): History<State> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.settled], settled: next, shown: next, future };
}
