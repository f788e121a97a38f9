// MoEngage ships TypeScript sources, which import this path that React Native no longer exports.
declare module 'react-native/Libraries/TurboModule/RCTExport' {
  export type { TurboModule } from 'react-native';
}
