export { reportItem } from './report';
export { WithheldBadge } from './withheld-badge';
