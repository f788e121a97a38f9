/** A phone has all of the app on board. */
export const KeepLibraries = () => null;
