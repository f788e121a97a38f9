import NetInfo from '@react-native-community/netinfo';

export const watchMobileData = (onChange: (onMobileData: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ type }) => onChange(type === 'cellular'));
