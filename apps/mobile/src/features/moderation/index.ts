export { reportItem } from './report';
