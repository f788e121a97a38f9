import { registerRootComponent } from 'expo';
import { App } from 'expo-router/build/qualified-entry';
// Each route loads on demand, and React holds each late one back for 300 ms. These make up the feed.
import './src/app/_layout';
import './src/app/(tabs)/_layout';
import './src/app/(tabs)/index';

// The router's own entry draws in a transition, which starts over when a store changes meanwhile.
registerRootComponent(App);
