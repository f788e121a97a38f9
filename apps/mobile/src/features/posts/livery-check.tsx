import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useApiMutation, useApiQuery } from '@/platform/data/queries';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { Card } from '@/ui/layout/card';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { useTexts } from './texts';

/** Where the list has a livery for the post's aircraft, one tap confirms or questions it. */
export function LiveryCheck({ postId }: { postId: string }) {
  const t = useTexts();
  const params = { id: postId };
  const { data } = useApiQuery('GET /posts/:id/livery-check', { params });
  const save = useApiMutation('PUT /posts/:id/livery-check');
  const takeBack = useApiMutation('DELETE /posts/:id/livery-check');
  if (!data?.livery) return null;

  const answer = (confirms: boolean) => ({
    selected: data.confirms === confirms,
    onPress: () =>
      data.confirms === confirms ? takeBack.mutate({ params }) : save.mutate({ params, body: { confirms } }),
  });
  return (
    <Card style={styles.card}>
      <Text>{t('wearsLivery', { livery: data.livery })}</Text>
      <ChipRow wrap>
        <Chip icon={Check} label={t('liveryYes')} {...answer(true)} />
        <Chip icon={X} label={t('liveryNo')} {...answer(false)} />
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.gutter, marginTop: space.md, gap: space.sm },
});
