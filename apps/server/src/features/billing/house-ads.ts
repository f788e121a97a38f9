import type { HouseAd } from '@spotter/domain/billing/house-ad';
import type { Scope } from '../../core/http/implement.ts';
import { attachmentOf, toAttachment } from '../attachments/index.ts';

export async function listHouseAds(
  scope: Scope,
  { onlyActive }: { onlyActive: boolean },
): Promise<HouseAd[]> {
  const ads = await scope.db
    .selectFrom('houseAds')
    .select([
      'id',
      'advertiser',
      'title',
      'body',
      'link',
      'imageId',
      'active',
      attachmentOf('houseAds.imageId').as('image'),
    ])
    .$if(onlyActive, (query) => query.where('active', '=', true))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return ads.map((ad) => ({ ...ad, image: toAttachment(scope, ad.image) }));
}
