import { useEffect, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { useSession } from '@/platform/session/session';
import { Button } from '../controls/button';
import { HStack } from '../layout/stack';
import { Row } from '../lists/row';
import type { IconType } from '../pictures/icon';
import { Text } from '../text/text';
import { useCommonTexts } from '../texts';
import { Prompt } from './prompt';

interface Dialog {
  host: string | undefined;
  node: ReactNode;
}

/** A native modal covers all else, so a dialog appears in the host that was mounted last. */
const hosts: string[] = [];
const useDialogs = create<Dialog[]>(() => []);
const change = (update: (dialogs: Dialog[]) => Dialog[]) => useDialogs.setState(update, true);

// A session can end at any time, also from another tab, and the next member must not find this one's sheets.
useSession.subscribe(({ userId }, before) => before.userId && userId !== before.userId && change(() => []));

/** Shows a sheet from an event handler, with no state to keep in the caller. */
export function present(render: (close: () => void) => ReactNode) {
  const node = render(() => change((dialogs) => dialogs.filter((dialog) => dialog.node !== node)));
  change((dialogs) => [...dialogs, { host: hosts.at(-1), node }]);
}

export function DialogHost() {
  const id = useId();
  useEffect(() => {
    hosts.push(id);
    return () => {
      hosts.splice(hosts.indexOf(id), 1);
      change((dialogs) =>
        dialogs.map((dialog) => (dialog.host === id ? { ...dialog, host: hosts.at(-1) } : dialog)),
      );
    };
  }, [id]);
  return useDialogs((dialogs) => dialogs.find((dialog) => dialog.host === id)?.node);
}

export interface Wording {
  title: string;
  message?: string;
}

interface Question extends Wording {
  /** The verb on the button, such as "Löschen". */
  action: string;
  danger?: boolean;
}

export function confirm({ title, message, action, danger }: Question) {
  return new Promise<boolean>((resolve) =>
    present((close) => (
      <Prompt title={title} close={close} onCancel={() => resolve(false)}>
        {(choosing) => (
          <>
            {!!message && <Text color="muted">{message}</Text>}
            <HStack wrap>
              <Button
                grow
                variant="secondary"
                label={useCommonTexts.translate('cancel')}
                onPress={choosing(() => resolve(false))}
              />
              <Button
                grow
                variant={danger ? 'danger' : 'primary'}
                label={action}
                onPress={choosing(() => resolve(true))}
              />
            </HStack>
          </>
        )}
      </Prompt>
    )),
  );
}

export const confirmDelete = (wording: Wording) =>
  confirm({ ...wording, action: useCommonTexts.translate('delete'), danger: true });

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
  subtitle?: string;
  icon?: IconType;
  danger?: boolean;
  onPress: () => unknown;
}

/** Entries that are false are left out, as in `isOwn && { … }`. */
export function showMenu(items: (MenuItem | false | null | undefined)[], title?: string) {
  const shown = items.filter((item) => !!item);
  present((close) => (
    <Prompt title={title} close={close}>
      {(choosing) => (
        <View>
          {shown.map(({ label, onPress, ...look }) => (
            <Row key={label} title={label} {...look} onPress={choosing(onPress)} />
          ))}
        </View>
      )}
    </Prompt>
  ));
}
