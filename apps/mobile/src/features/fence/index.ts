export { FenceButton } from './fence-button';
export { SkyMap } from './sky-map';
