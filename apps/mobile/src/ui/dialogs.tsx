import { useEffect, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from './button';
import type { IconType } from './icon';
import { ModalFrame } from './modal-frame';
import { Row } from './row';
import { HStack } from './stack';
import { Text } from './text';
import { useCommonTexts } from './texts';

interface DialogState {
  /** A native modal covers all else, so dialogs and toasts appear in the host that was mounted last. */
  hosts: string[];
  dialog?: ReactNode;
}

const useDialogs = create<DialogState>(() => ({ hosts: [] }));
const show = (dialog?: ReactNode) => useDialogs.setState({ dialog });

export function DialogHost() {
  const id = useId();
  const dialog = useDialogs((state) => (state.hosts.at(-1) === id ? state.dialog : undefined));
  useEffect(() => {
    useDialogs.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useDialogs.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);
  return dialog;
}

interface Question {
  title: string;
  message?: string;
  /** The verb on the button, such as "Löschen". */
  action: string;
  danger?: boolean;
}

export function confirm({ title, message, action, danger }: Question) {
  return new Promise<boolean>((resolve) => {
    const answer = (confirmed: boolean) => () => {
      show();
      resolve(confirmed);
    };
    show(
      <ModalFrame wide="prompt" title={title} onClose={answer(false)}>
        {!!message && <Text color="muted">{message}</Text>}
        <HStack wrap>
          <Button
            grow
            variant="secondary"
            label={useCommonTexts.translate('cancel')}
            onPress={answer(false)}
          />
          <Button grow variant={danger ? 'danger' : 'primary'} label={action} onPress={answer(true)} />
        </HStack>
      </ModalFrame>,
    );
  });
}

export function confirmDiscard() {
  const t = useCommonTexts.translate;
  return confirm({
    title: t('discardTitle'),
    message: t('discardMessage'),
    action: t('discard'),
    danger: true,
  });
}

export interface MenuItem {
  label: string;
  icon?: IconType;
  danger?: boolean;
  onPress: () => unknown;
}

/** Entries that are false are left out, as in `isOwn && { … }`. */
export function showMenu(items: (MenuItem | false | null | undefined)[], title?: string) {
  const choose = (item: MenuItem) => () => {
    show();
    item.onPress();
  };
  show(
    <ModalFrame wide="prompt" title={title} onClose={() => show()}>
      <View>
        {items.map(
          (item) =>
            item && (
              <Row
                key={item.label}
                title={item.label}
                icon={item.icon}
                danger={item.danger}
                onPress={choose(item)}
              />
            ),
        )}
      </View>
    </ModalFrame>,
  );
}
