import { scaleLayer } from '@spotter/domain/studio/layers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/ui/icon-button';
import { HStack } from '@/ui/stack';
import { useCommonTexts } from '@/ui/texts';
import { space } from '@/ui/tokens';
import { useTexts } from './texts';
import type { EditHistory } from './use-edit-history';

const STEP = 1.25;

export function LayerActions({ layerId, history }: { layerId: string; history: EditHistory }) {
  const t = useTexts();
  const common = useCommonTexts();
  const remove = () => history.apply(({ layers }) => ({ layers: layers.filter(({ id }) => id !== layerId) }));

  function scale(factor: number) {
    history.changeLayer(layerId, (layer) => scaleLayer(layer, factor));
    history.settle();
  }

  return (
    <HStack style={styles.actions}>
      <IconButton variant="photo" icon={Minus} label={t('smaller')} onPress={() => scale(1 / STEP)} />
      <IconButton variant="photo" icon={Plus} label={t('larger')} onPress={() => scale(STEP)} />
      <IconButton variant="photo" icon={Trash} label={common('remove')} onPress={remove} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
});
