import 'expo-router/entry';
// On the web each route loads on demand. The root is always needed, so it need not wait for a second request.
import './src/app/_layout';
