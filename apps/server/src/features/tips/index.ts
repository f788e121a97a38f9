export { publishableMovements } from './publishable.ts';
