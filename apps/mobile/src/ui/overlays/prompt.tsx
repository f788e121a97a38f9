import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ModalFrame } from './modal-frame';

type Effect = () => unknown;

interface PromptProps {
  title?: string;
  close: () => void;
  onCancel?: Effect;
  /** `choosing(effect)` gives the handler of a press that closes the prompt. */
  children: (choosing: (effect: Effect) => () => void) => ReactNode;
}

/**
 * A menu or a question. On iOS the choice takes effect once the modal has left. Before that, a share sheet or picker
 * would open on top of it, and a modal that is closed with another on top stays on the screen for good.
 */
export function Prompt({ title, close, onCancel, children }: PromptProps) {
  const [chosen, setChosen] = useState<{ effect?: Effect }>();

  function finish(effect?: Effect) {
    // The next prompt in line takes this one's place, and its state.
    setChosen(undefined);
    close();
    effect?.();
  }
  const choosing = (effect?: Effect) => () =>
    Platform.OS === 'ios' ? setChosen({ effect }) : finish(effect);

  return (
    <ModalFrame
      wide="prompt"
      title={title}
      visible={!chosen}
      onClose={choosing(onCancel)}
      onDismiss={chosen && (() => finish(chosen.effect))}
    >
      {children(choosing)}
    </ModalFrame>
  );
}
