import { z } from 'zod';

export const pictureSettings = {
  COMMONS_PHOTOS: z
    .stringbool()
    .default(true)
    .describe('Fetches a credited photo from Wikimedia Commons where the community has none of an aircraft.'),
  COMMONS_URL: z
    .url()
    .default('https://commons.wikimedia.org/w/api.php')
    .describe('The API of Wikimedia Commons.'),
};
