import type { otherTabs as phoneTabs, TabMessage } from './tabs';

export const otherTabs: typeof phoneTabs = (name, onMessage) => {
  const channel = new BroadcastChannel(name);
  channel.onmessage = ({ data }: MessageEvent<TabMessage>) => onMessage(data);
  return {
    // A closed tab's lock passes to the next. Plain HTTP has no locks; a call is then at worst repeated.
    alone: async (lane, work) =>
      navigator.locks ? navigator.locks.request(`${name}/${lane}`, work) : work(),
    tell: (message) => channel.postMessage(message),
    close: () => channel.close(),
  };
};
