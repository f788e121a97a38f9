import { AppState, Platform } from 'react-native';

/** iOS gives a transfer to a session of the system's, which may rest for hours while the app is not in front. */
export const isLeftToSystem = () => Platform.OS === 'ios' && AppState.currentState !== 'active';
