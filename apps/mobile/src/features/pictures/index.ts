export { AircraftPhoto, PictureCredit } from './aircraft-photo';
export { useAircraftPicture, type PictureSubject } from './use-picture';
