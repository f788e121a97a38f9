export { AircraftHistory } from './aircraft-history';
