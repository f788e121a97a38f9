import { parseRegistration } from '@spotter/domain/aircraft/registration';
import type { PostFilter } from '@spotter/domain/posts/input';
import { router, useLocalSearchParams } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { airlineName, typeName } from '@/features/aircraft';
import { EndlessPhotoGrid, PostCard, PostSkeleton } from '@/features/posts';
import { useApiPages } from '@/platform/data/queries';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { SearchInput } from '@/ui/forms/input';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { VStack } from '@/ui/layout/stack';
import { PagedList } from '@/ui/lists/paged-list';
import { Row } from '@/ui/lists/row';
import { Avatar } from '@/ui/pictures/avatar';
import { space } from '@/ui/theme/tokens';
import { useSuggestions, type Suggestion } from './search-suggestions';
import { useTexts } from './texts';

const ICONS = {
  registration: Tag,
  aircraftType: Plane,
  airline: Building,
  airport: MapPin,
  author: User,
  spot: Camera,
  words: Search,
};
const KINDS = Object.keys(ICONS) as (keyof PostFilter)[];

const without = (kinds: (keyof PostFilter)[]) =>
  router.setParams(Object.fromEntries(kinds.map((kind) => [kind, undefined])));

function Results({ filter }: { filter: PostFilter }) {
  const t = useTexts();
  const posts = useApiPages('GET /posts', { query: filter });
  const sample = posts.data?.[0];
  const labels = {
    ...filter,
    registration: parseRegistration(filter.registration ?? '') ?? filter.registration,
    aircraftType: filter.aircraftType && typeName(filter.aircraftType),
    airline: filter.airline && airlineName(filter.airline),
    author: sample?.author.displayName,
    spot: sample?.place?.spot?.name,
    words: t('quoted', { words: filter.words }),
  };
  return (
    <>
      <View style={styles.gutter}>
        <ChipRow wrap>
          {KINDS.filter((kind) => filter[kind]).map((kind) => (
            <Chip
              key={kind}
              selected
              icon={ICONS[kind]}
              label={labels[kind] ?? t(kind)}
              onRemove={() => without([kind])}
            />
          ))}
        </ChipRow>
      </View>
      <PagedList
        key={JSON.stringify(filter)}
        query={posts}
        skeleton={<PostSkeleton />}
        empty={{
          icon: Search,
          text: t('noMatch'),
          action: { label: t('clearFilters'), onPress: () => without(KINDS) },
        }}
        padded={false}
        separator="none"
        renderItem={(post) => <PostCard post={post} />}
      />
    </>
  );
}

/** The filters live in the address, so a search can be linked and survives a reload. */
export function SearchScreen() {
  const t = useTexts();
  const params = useLocalSearchParams<PostFilter>();
  const filter: PostFilter = Object.fromEntries(
    KINDS.filter((kind) => params[kind]).map((kind) => [kind, params[kind]]),
  );
  const isFiltered = Object.keys(filter).length > 0;
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  const { filters, members } = useSuggestions(text);

  function apply({ kind, value }: Suggestion) {
    Keyboard.dismiss();
    setTyped('');
    router.setParams({ [kind]: value });
  }

  const suggestions = (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.gutter}>
      {members.map((member) => (
        <Row
          key={member.id}
          leading={<Avatar member={member} />}
          title={member.displayName}
          subtitle={t('author')}
          href={`/member/${member.id}`}
        />
      ))}
      {filters.map((suggestion) => {
        const { kind, value, title, detail } = suggestion;
        return (
          <Row
            key={kind + value}
            icon={ICONS[kind]}
            mono={kind === 'registration'}
            title={kind === 'words' ? t('quoted', { words: title }) : title}
            subtitle={detail ? `${t(kind)} · ${detail}` : t(kind)}
            onPress={() => apply(suggestion)}
          />
        );
      })}
    </ScrollView>
  );
  const newest = (
    <View style={styles.gutter}>
      <Section title={t('newest')} />
    </View>
  );

  return (
    <Screen title={t('search')} scroll={false}>
      <VStack grow gap="sm">
        <View style={styles.field}>
          <SearchInput
            autoFocus={!isFiltered}
            label={t('search')}
            placeholder={t('searchHint')}
            maxLength={100}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => text && filters[0] && apply(filters[0])}
          />
        </View>
        {text ? (
          suggestions
        ) : isFiltered ? (
          <Results filter={filter} />
        ) : (
          <EndlessPhotoGrid filter={filter} header={newest} />
        )}
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.gutter },
  field: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
