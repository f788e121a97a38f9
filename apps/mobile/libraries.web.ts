// A script of their own, which the browser compiles and runs while the first screen's is still on its way.
import 'expo';
import 'react-dom/client';
import 'react-native-safe-area-context';
import 'react-native-web';

export { Animated, Pressable, ScrollView, Text, View } from 'react-native';
