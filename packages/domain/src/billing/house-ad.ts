import { z } from 'zod';
import { id, optionalText, requiredText } from '../api/schemas.ts';
import { attachment } from '../attachments/attachment.ts';

export const houseAdInput = z.object({
  /** Who pays for it, which the law wants shown. */
  advertiser: requiredText(60),
  title: requiredText(80),
  body: optionalText(240),
  link: requiredText(500).refine((link) => /^(https:\/\/[^\s/]+|\/(?![/\\]))\S*$/.test(link), {
    params: { code: 'bad_ad_link' },
  }),
  imageId: id.nullable(),
  active: z.boolean(),
});

export const houseAd = houseAdInput.extend({ id, image: attachment.nullable() });

export type HouseAd = z.infer<typeof houseAd>;
