import { pictureUrl } from '@spotter/domain/attachments/files';
import { adNumberAfter } from '@spotter/domain/billing/ad-places';
import type { HouseAd } from '@spotter/domain/billing/house-ad';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '@/platform/data/queries';
import { openExternal } from '@/platform/device/open-external';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { HStack, VStack } from '@/ui/layout/stack';
import { Photo } from '@/ui/pictures/photo';
import { Badge } from '@/ui/status/badge';
import { Text } from '@/ui/text/text';
import { useLayout } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { useNetworkAd } from './ad-consent';
import { useTexts } from './texts';

function HouseAdBody({ ad: { title, body, link, image } }: { ad: HouseAd }) {
  const press = link.startsWith('/')
    ? { href: link }
    : { role: 'link' as const, onPress: () => openExternal(link) };
  return (
    <Touchable {...press} style={styles.body}>
      {image?.status === 'ready' && (
        <Photo
          uri={pictureUrl(image, 'feed')}
          thumbhash={image.thumbhash}
          aspectRatio={2}
          radius="thumbnail"
        />
      )}
      <Text variant="headline">{title}</Text>
      {!!body && <Text color="muted">{body}</Text>}
    </Touchable>
  );
}

function Ad({ number }: { number: number }) {
  const t = useTexts();
  const { largeText } = useLayout();
  const { Banner } = useNetworkAd();
  const [unfilled, setUnfilled] = useState(false);
  const { data: ads = [] } = useApiQuery('GET /ads');
  const fromNetwork = Banner && !unfilled;
  const houseAd = fromNetwork ? undefined : ads[number % ads.length];
  if (!fromNetwork && !houseAd) return null;
  return (
    <Card style={styles.card}>
      <HStack wrap={largeText}>
        <Badge label={t('ad')} />
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.advertiser}>
          {houseAd?.advertiser}
        </Text>
        <Button variant="text" label={t('removeAds')} href="/premium" />
      </HStack>
      {houseAd && <HouseAdBody ad={houseAd} />}
      {fromNetwork && (
        <VStack align="center">
          <Banner onFailure={() => setUnfilled(true)} />
        </VStack>
      )}
    </Card>
  );
}

/** Offered a place below each item of the feed, it takes a few of them. */
export function FeedAd({ index }: { index: number }) {
  const { premium } = useMe();
  const number = adNumberAfter(index);
  return premium || number === null ? null : <Ad key={number} number={number} />;
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.gutter, marginBottom: space.lg, paddingTop: space.xs, gap: 0 },
  advertiser: { flexGrow: 1, flexShrink: 1 },
  body: { gap: space.xs, minHeight: 44 },
});
