export { selectLegs, storeLegs } from './store.ts';
