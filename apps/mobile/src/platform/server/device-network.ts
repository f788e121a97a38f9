import NetInfo from '@react-native-community/netinfo';

export function watchDeviceNetwork(onChange: (connected: boolean) => void) {
  NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
