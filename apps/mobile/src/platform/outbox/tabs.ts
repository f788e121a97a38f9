import type { StoredItem } from './item';

export interface TabMessage {
  sent?: StoredItem;
}

/** A phone runs one instance of the app, so there is nobody to agree with. */
export function otherTabs(_name: string, _onMessage: (message: TabMessage) => void) {
  return {
    alone: (_lane: string, work: () => Promise<void>) => work(),
    tell(_message: TabMessage) {},
    close() {},
  };
}
