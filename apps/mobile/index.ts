import 'expo-router/entry';
// On the web each route loads on demand, and React holds each late one back for 300 ms. These make up the feed.
import './src/app/_layout';
import './src/app/(tabs)/_layout';
import './src/app/(tabs)/index';
