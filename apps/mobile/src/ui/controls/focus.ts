import type { Ref } from 'react';

type Hook<Input> = (input: Input) => Ref<never> | undefined;

/** A phone moves its screen reader to a new screen or sheet by itself. On the web these give the ref for it. */
export const useScreenFocus: Hook<boolean> = () => undefined;
export const useSheetFocus: Hook<string | undefined> = () => undefined;
export const useEscape: (leave: (() => void) | false) => void = () => {};
