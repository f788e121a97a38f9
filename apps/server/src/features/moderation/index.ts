export { isWithheld } from './withheld.ts';
