/** A phone has no page to reload, and Android's Back reaches a sheet by itself. */
export const useAskBeforeUnload: (dirty: boolean) => void = () => {};
