export const MAX_PICTURES_AT_ONCE = 50;

/** An aircraft on a day, as `GET /aircraft-pictures` takes it. */
export const pictureSubject = (registration: string, day: string) =>
  `${registration.replace(/[,@]/g, ' ').slice(0, 24)}@${day}`;
