export { default as sessionStorage } from '@react-native-async-storage/async-storage';
