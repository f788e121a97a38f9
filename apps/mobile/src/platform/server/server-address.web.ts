export const serverAddress: string =
  (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
