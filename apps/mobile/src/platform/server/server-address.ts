import Constants from 'expo-constants';

const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** Where the community's web app and `/config.json` are. Shared links point here. */
export const serverAddress: string = process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${developmentHost}:3000`;
