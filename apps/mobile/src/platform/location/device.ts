import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { LocationDevice, LocationPermission } from './types';

const permissionOf = ({ status }: Location.LocationPermissionResponse) => status as LocationPermission;

export const device: LocationDevice = {
  permission: async () => permissionOf(await Location.getForegroundPermissionsAsync()),
  ask: async () => permissionOf(await Location.requestForegroundPermissionsAsync()),
  watch(report) {
    const subscription = Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, timeInterval: 5000, distanceInterval: 0 },
      ({ coords }) =>
        report({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy ?? Infinity }),
      () => report(null),
    ).catch(() => report(null));
    return () => void subscription.then((started) => started?.remove());
  },
  openSettings: () => Linking.openSettings(),
};
