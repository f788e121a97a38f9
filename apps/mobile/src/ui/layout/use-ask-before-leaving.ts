import { usePreventRemove } from 'expo-router';
import { confirmDiscard } from '../overlays/dialogs';

/** While the screen holds something that would be lost, going back asks first, and so does closing its tab. */
export function useAskBeforeLeaving(wouldLose: boolean, ask = confirmDiscard) {
  usePreventRemove(wouldLose, async ({ repeat }) => {
    if (await ask()) repeat();
  });
}
