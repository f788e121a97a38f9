import Constants from 'expo-constants';
import { updateId } from 'expo-updates';

/** Names the running code. A store build and each update over the air have an id of their own. */
export const build: string = updateId ?? Constants.expoConfig?.version ?? 'development';
