import { useIsFocused } from 'expo-router';
import { useEffect, useId } from 'react';
import { create } from 'zustand';

export interface VideoPlayerProps {
  /** Of the HLS stream. */
  url: string;
  loop?: boolean;
  muted?: boolean;
  controls?: boolean;
  onError?: () => void;
}

const useCurrent = create<string | null>(() => null);

/** One recording plays at a time, and only while its screen is in front. */
export function usePlayback() {
  const id = useId();
  const focused = useIsFocused();
  const active = useCurrent((current) => current === id);

  useEffect(
    () => () => useCurrent.setState((current) => (current === id ? null : current), true),
    [id, focused],
  );

  return { active, start: () => useCurrent.setState(id, true), stop: () => useCurrent.setState(null, true) };
}
