import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounced } from '@/platform/hooks/use-debounced';
import { useLanguage } from '@/platform/language/texts';
import { Touchable } from '@/ui/controls/touchable';
import { SearchInput } from '@/ui/forms/input';
import { HStack } from '@/ui/layout/stack';
import { Sheet } from '@/ui/overlays/sheet';
import { Photo } from '@/ui/pictures/photo';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { useTexts } from '../texts';
import { useGiphy } from '../use-giphy';

export function GifSheet({ onChoose, onClose }: { onChoose: (id: string) => void; onClose: () => void }) {
  const t = useTexts();
  const language = useLanguage();
  const giphy = useGiphy();
  const [search, setSearch] = useState('');
  const words = useDebounced(search.trim());
  const query = useQuery({
    queryKey: ['giphy search', words, language],
    queryFn: giphy ? () => giphy.search(words, language) : skipToken,
    meta: { persist: false },
  });

  function choose(id: string) {
    onChoose(id);
    onClose();
  }

  return (
    <Sheet title={t('gif')} onClose={onClose}>
      <SearchInput label={t('searchGifs')} value={search} onChangeText={setSearch} maxLength={50} autoFocus />
      <Text variant="caption" strong color="muted">
        {t('poweredByGiphy')}
      </Text>
      <StateView query={query} empty={{ text: t('noGifs') }}>
        {(gifs) => (
          <HStack wrap>
            {gifs.map(({ id, title, url }) => (
              <Touchable
                key={id}
                aria-label={title || t('gif')}
                onPress={() => choose(id)}
                style={styles.tile}
              >
                <Photo uri={url} aspectRatio={1} radius="thumbnail" />
              </Touchable>
            ))}
          </HStack>
        )}
      </StateView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ tile: { width: '31%' } });
