import { Platform } from 'react-native';

const ROLES = ['switch', 'checkbox', 'radio', 'tab'];
const STEP_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function neighbourOf(choice: HTMLElement, step: number) {
  const group = choice.closest('[role=tablist], [role=radiogroup]');
  const choices = [...(group?.querySelectorAll<HTMLElement>('[role=tab], [role=radio]') ?? [])];
  return choices.at((choices.indexOf(choice) + step) % choices.length);
}

function onKeyDown(event: KeyboardEvent) {
  const choice = event.currentTarget as HTMLElement;
  const step = STEP_BY_KEY[event.key];
  const next = step && !event.altKey && !event.metaKey ? neighbourOf(choice, step) : undefined;
  if (!next && event.key !== ' ') return;
  event.preventDefault();
  if (!next) return event.repeat || choice.click();
  next.focus();
  // Where each choice is a stop of its own, as in a poll, arrows alone choose nothing.
  if (next.tabIndex < 0) next.click();
}

/** In a browser, Pressable takes the space bar from buttons alone, and knows no arrows. */
export const choiceKeys = (role = ''): object =>
  Platform.OS === 'web' && ROLES.includes(role) ? { onKeyDown } : {};

/** Makes a group one stop for a browser's Tab key: its chosen option, or else its first. */
export const tabStop = (index: number, chosenIndex: number) =>
  Platform.OS === 'web' && index !== Math.max(0, chosenIndex) ? -1 : undefined;
