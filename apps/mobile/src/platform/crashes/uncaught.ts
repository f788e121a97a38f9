const STORE_PATIENCE_MS = 1000;

/** The app ends only once the report is stored, or a second has passed. */
export function onUncaught(store: (error: unknown, fatal: boolean) => Promise<unknown>) {
  const goOn = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => {
    const patience = new Promise((resolve) => setTimeout(resolve, STORE_PATIENCE_MS));
    void Promise.race([store(error, Boolean(fatal)), patience]).finally(() => goOn(error, fatal));
  });
}
