import type { ApiResponse } from '@spotter/domain/api/client';
import { pictureUrl } from '@spotter/domain/attachments/files';
import { dotted } from '@spotter/domain/text/dotted';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { useLocalSearchParams } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { ScrollView, StyleSheet } from 'react-native';
import { useRefreshAfterScan } from '@/features/sightings';
import { useApiPages, useApiQuery } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { VStack } from '@/ui/layout/stack';
import { Photo } from '@/ui/pictures/photo';
import { Badge } from '@/ui/status/badge';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { ChannelHead } from './channel-head';
import { useTexts } from './texts';
import { TipCard } from './tip-card';

function TodaysPhotos({ photos }: Pick<ApiResponse<'GET /channels/:airport'>, 'photos'>) {
  const t = useTexts();
  return (
    <Section title={t('photos')} aside={<Button compact variant="text" label={t('post')} href="/compose" />}>
      {photos.length === 0 ? (
        <Text color="muted">{t('noPhotos')}</Text>
      ) : (
        <ScrollView horizontal contentContainerStyle={styles.strip}>
          {photos.map(({ postId, registration, file }) => (
            <Touchable key={postId} href={`/post/${postId}`} aria-label={dotted(t('photo'), registration)}>
              <Photo
                uri={pictureUrl(file, 'thumb')}
                thumbhash={file.thumbhash}
                width={156}
                height={104}
                radius="thumbnail"
              >
                {!!registration && <Badge mono tone="photo" label={registration} style={styles.mark} />}
              </Photo>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </Section>
  );
}

export function ChannelScreen() {
  const t = useTexts();
  const airport = useLocalSearchParams<{ airport: string }>().airport.toUpperCase();
  useRefreshAfterScan('GET /tips', 'GET /channels/:airport');
  const channel = useApiQuery(
    'GET /channels/:airport',
    { params: { airport } },
    { refetchInterval: MINUTE_MS },
  );
  const tips = useApiPages('GET /tips', { query: { airport } });
  return (
    <Screen
      title={t('channel', { airport })}
      onRefresh={() => Promise.all([channel.refetch(), tips.refetch()])}
      footer={
        channel.data && <Button icon={Megaphone} label={t('give')} href={`/tip/edit?airport=${airport}`} />
      }
    >
      <StateView query={channel}>
        {(shown) => (
          <VStack gap="lg">
            <ChannelHead channel={shown} />
            <Section
              title={t('tips')}
              aside={<Button compact variant="text" label={t('flights')} href={`/board/${airport}`} />}
            >
              <StateView query={tips} empty={{ text: t('noTips'), compact: true }}>
                {(items) => (
                  <VStack>
                    {items.map((tip) => (
                      <TipCard key={tip.id} tip={tip} />
                    ))}
                    {tips.hasNextPage && (
                      <Button variant="text" label={t('moreTips')} onPress={() => tips.fetchNextPage()} />
                    )}
                  </VStack>
                )}
              </StateView>
            </Section>
            <TodaysPhotos photos={shown.photos} />
            <Button variant="secondary" label={t('bestOfWeek')} href={`/airport/${airport}`} />
          </VStack>
        )}
      </StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
  mark: { position: 'absolute', left: space.xs, bottom: space.xs },
});
