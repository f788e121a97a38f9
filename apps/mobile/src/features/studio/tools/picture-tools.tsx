import { MEDIA_FORMATS } from '@spotter/domain/posts/limits';
import {
  exportSize,
  keepInside,
  MAX_STRAIGHTEN_DEGREES,
  MAX_ZOOM,
  type Crop,
} from '@spotter/domain/studio/geometry';
import { recrop } from '@spotter/domain/studio/recrop';
import { Image } from 'expo-image';
import { ScrollView, View } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { Segmented } from '@/ui/controls/segmented';
import { Touchable } from '@/ui/controls/touchable';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import type { OpenPhoto } from '../open-photo';
import { useTexts } from '../texts';
import type { EditHistory } from '../use-edit-history';
import { useToolsBeside } from '../workbench';
import { SliderRow } from './slider-row';

export interface ToolProps {
  photo: OpenPhoto;
  history: EditHistory;
}

const changeCrop = ({ photo, history }: ToolProps, change: Partial<Crop>) =>
  history.preview((edit) => recrop(edit, keepInside({ ...edit.crop, ...change }, photo.size), photo.size));

function Formats(props: ToolProps) {
  const t = useTexts();
  return (
    <Segmented
      aria-label={t('format')}
      options={MEDIA_FORMATS.map((value) => ({ value, label: value === 'original' ? t('original') : value }))}
      value={props.history.edit.crop.format}
      onChange={(format) => {
        changeCrop(props, { format });
        props.history.settle();
      }}
    />
  );
}

function CropHint({ photo, history }: ToolProps) {
  const t = useTexts();
  return (
    <Text variant="caption" color="muted" center maxFontSizeMultiplier={1.2}>
      {t('cropHint', { ...exportSize(history.edit.crop, photo.size) })}
    </Text>
  );
}

export function FormatTool(props: ToolProps) {
  const t = useTexts();
  const format = useFormat();
  const { edit, settle } = props.history;
  return (
    <>
      <Formats {...props} />
      <View>
        <SliderRow
          label={t('straighten')}
          value={edit.crop.degrees}
          figure={`${format.number(edit.crop.degrees, 1)}°`}
          neutral={0}
          min={-MAX_STRAIGHTEN_DEGREES}
          max={MAX_STRAIGHTEN_DEGREES}
          step={0.1}
          onChange={(degrees) => changeCrop(props, { degrees })}
          onSettle={settle}
        />
        <SliderRow
          label={t('zoom')}
          value={edit.crop.zoom}
          figure={`${format.number(edit.crop.zoom, 1)}×`}
          neutral={1}
          min={1}
          max={MAX_ZOOM}
          step={0.05}
          onChange={(zoom) => changeCrop(props, { zoom })}
          onSettle={settle}
        />
      </View>
      <CropHint {...props} />
    </>
  );
}

export function FilterTool(props: ToolProps) {
  const t = useTexts();
  const styles = useStyles();
  const beside = useToolsBeside();
  const { edit, apply } = props.history;
  return (
    <>
      <Formats {...props} />
      <ScrollView
        horizontal={!beside}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={[styles.swatches, beside && styles.grid]}
      >
        {props.photo.swatches.map(({ filter, uri }) => {
          const selected = filter === edit.filter;
          return (
            <Touchable key={filter} aria-pressed={selected} onPress={() => apply(() => ({ filter }))}>
              <View style={[styles.ring, selected && styles.selected]}>
                <Image source={{ uri }} cachePolicy="none" accessibilityLabel="" style={styles.swatch} />
              </View>
              <Text
                variant="caption"
                center
                strong={selected}
                color={selected ? 'accent' : 'muted'}
                maxFontSizeMultiplier={1.2}
              >
                {t(`filter-${filter}`)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      <CropHint {...props} />
    </>
  );
}

export function LightTool({ history }: Pick<ToolProps, 'history'>) {
  const t = useTexts();
  return (['exposure', 'contrast', 'saturation'] as const).map((name) => {
    const percent = Math.round(100 * history.edit.adjustments[name]);
    return (
      <SliderRow
        key={name}
        label={t(name)}
        value={percent}
        figure={percent > 0 ? `+${percent}` : String(percent)}
        neutral={0}
        min={-100}
        max={100}
        step={1}
        onChange={(next) =>
          history.preview(({ adjustments }) => ({ adjustments: { ...adjustments, [name]: next / 100 } }))
        }
        onSettle={history.settle}
      />
    );
  });
}

const useStyles = makeStyles((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  swatches: { paddingHorizontal: space.gutter - 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.sm },
  ring: {
    alignSelf: 'center',
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.thumbnail + 4,
  },
  selected: { borderColor: colors.accent },
  swatch: { width: 60, height: 60, borderRadius: radius.thumbnail },
}));
