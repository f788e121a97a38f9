import { useEffect, useEffectEvent, useRef, useState } from 'react';

const QUIETLY = { preventScroll: true };

/** What had the focus last outside any sheet. A sheet that a menu opened returns there, since the menu is gone. */
let lastOnScreen: HTMLElement | undefined;
document.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLElement && !target.closest('[aria-modal]')) lastOnScreen = target;
});

/** The header, since the keys for scrolling would not reach a list inside a focused frame. */
function focusHeader(frame: HTMLElement) {
  const header = frame.firstElementChild as HTMLElement;
  header.tabIndex = -1;
  header.focus(QUIETLY);
}

/** Takes the focus to a screen that is opened, and on the way back to where it was. */
export function useScreenFocus(shown: boolean) {
  const ref = useRef<HTMLElement>(null);
  const leftAt = useRef<HTMLElement>(undefined);
  useEffect(() => {
    const screen = ref.current;
    if (!shown || !screen) return undefined;
    // The first screen of a visit starts at the top of the page, like any other site.
    if (lastOnScreen && !screen.contains(document.activeElement)) {
      if (leftAt.current?.isConnected) leftAt.current.focus(QUIETLY);
      else focusHeader(screen);
    }
    // A field would bring up the keyboard again.
    const remember = ({ target }: FocusEvent) =>
      (leftAt.current =
        target instanceof HTMLElement && !target.matches('input, textarea') ? target : undefined);
    screen.addEventListener('focusin', remember);
    return () => screen.removeEventListener('focusin', remember);
  }, [shown]);
  return ref;
}

/** Takes the focus into a sheet, also when another takes its place, and afterwards back to what opened it. */
export function useSheetFocus(title?: string) {
  const ref = useRef<HTMLElement>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    if (ref.current && !ref.current.contains(document.activeElement)) focusHeader(ref.current);
  }, [title]);
  useEffect(
    () => () => {
      if (document.activeElement === document.body)
        (opener?.isConnected ? opener : lastOnScreen)?.focus(QUIETLY);
    },
    [opener],
  );
  return ref;
}

/** Calls `leave` for an Escape that no sheet takes. */
export function useEscape(leave: (() => void) | false) {
  const pressed = useRef(false);
  // A sheet closes when the key comes up, so a question that opened any sooner would be gone at once.
  const onKey = useEffectEvent(({ key, type }: KeyboardEvent) => {
    if (key !== 'Escape' || !leave) return;
    if (type === 'keyup' && pressed.current) leave();
    pressed.current = type === 'keydown' && !document.querySelector('[aria-modal]');
  });
  useEffect(() => {
    const listening = new AbortController();
    for (const type of ['keydown', 'keyup'] as const)
      addEventListener(type, (event) => onKey(event), { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, []);
}
