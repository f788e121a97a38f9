import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** iPhones show Apple's map unless the build has a key for Google's. */
export const isGoogleMap =
  Platform.OS === 'android' ||
  (Platform.OS === 'ios' && Constants.expoConfig?.extra?.googleMapsOnIos === true);
