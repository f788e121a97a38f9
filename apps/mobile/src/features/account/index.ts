export { askAndSignOut } from './sign-out';
