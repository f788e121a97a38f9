import { scaleLayer, type Layer } from '@spotter/domain/studio/layers';
import Layers from 'lucide-react-native/icons/layers-2';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/ui/controls/icon-button';
import { HStack } from '@/ui/layout/stack';
import { useCommonTexts } from '@/ui/texts';
import { space } from '@/ui/theme/tokens';
import { useTexts } from './texts';
import type { EditHistory } from './use-edit-history';

const STEP = 1.25;

interface LayerActionsProps {
  selected?: Layer;
  history: EditHistory;
  onSelect(id: string | undefined): void;
}

export function LayerActions({ selected, history, onSelect }: LayerActionsProps) {
  const t = useTexts();
  const common = useCommonTexts();
  const { layers } = history.edit;
  // For the keyboard, and for a layer that lies under another.
  const next = layers[(layers.findIndex((layer) => layer === selected) + 1) % layers.length];
  const remove = () => history.apply(() => ({ layers: layers.filter((layer) => layer !== selected) }));

  function scale({ id }: Layer, factor: number) {
    history.changeLayer(id, (layer) => scaleLayer(layer, factor));
    history.settle();
  }

  return (
    <HStack style={styles.actions}>
      {next && (
        <IconButton variant="photo" icon={Layers} label={t('nextLayer')} onPress={() => onSelect(next.id)} />
      )}
      {selected && (
        <>
          <IconButton
            variant="photo"
            icon={Minus}
            label={t('smaller')}
            onPress={() => scale(selected, 1 / STEP)}
          />
          <IconButton variant="photo" icon={Plus} label={t('larger')} onPress={() => scale(selected, STEP)} />
          <IconButton variant="photo" icon={Trash} label={common('remove')} onPress={remove} />
        </>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', bottom: space.xl, alignSelf: 'center' },
});
