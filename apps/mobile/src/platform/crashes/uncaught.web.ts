import type { onUncaught as onPhones } from './uncaught';

export const onUncaught: typeof onPhones = (store) => {
  addEventListener('error', ({ error }) => error && store(error, false));
  addEventListener('unhandledrejection', ({ reason }) => store(reason, false));
};
