import type { SkCanvas } from '@shopify/react-native-skia';
import {
  aspectOf,
  fitInto,
  keepInside,
  swipe,
  type Size,
  type Vector,
} from '@spotter/domain/studio/geometry';
import { layerAt, moveLayer, scaleLayer, strokeFrom, type Layer } from '@spotter/domain/studio/layers';
import { recrop } from '@spotter/domain/studio/recrop';
import { useRef, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { newId } from '@/platform/data/new-id';
import { palettes, space } from '@/ui/theme/tokens';
import { drawEdit } from './drawing/draw-edit';
import { PreviewCanvas } from './drawing/preview-canvas';
import { FrameOverlay } from './frame-overlay';
import { LayerActions } from './layer-actions';
import type { OpenPhoto } from './open-photo';
import { useTexts } from './texts';
import type { EditHistory } from './use-edit-history';
import { useTouches } from './use-touches';

export type StageMode = { kind: 'crop' | 'arrange' } | { kind: 'draw'; colour: string; width: number };

interface StageProps {
  photo: OpenPhoto;
  history: EditHistory;
  mode: StageMode;
  selected?: Layer;
  onSelect(id: string | undefined): void;
}

const REACH = 14;
const WHEEL_STEPS_PER_DOUBLING = 400;
const STEP_BY_KEY: Record<string, Vector> = {
  ArrowLeft: { x: -8, y: 0 },
  ArrowRight: { x: 8, y: 0 },
  ArrowUp: { x: 0, y: -8 },
  ArrowDown: { x: 0, y: 8 },
};

function SizedStage({ room, photo, history, mode, selected, onSelect }: StageProps & { room: Size }) {
  const t = useTexts();
  const { edit } = history;
  const inner = { width: room.width - 2 * space.lg, height: room.height - 2 * space.lg };
  const frame = fitInto(aspectOf(edit.crop.format, photo.size), inner);
  const corner = { x: (room.width - frame.width) / 2, y: (room.height - frame.height) / 2 };
  const onFrame = ({ x, y }: Vector) => ({ x: x - corner.x, y: y - corner.y });
  const gesture = useRef<{ layerId?: string; trail: Vector[] }>({ trail: [] });

  function extendStroke(at: Vector) {
    const { layerId: id, trail } = gesture.current;
    if (mode.kind !== 'draw' || !id) return;
    trail.push(onFrame(at));
    const stroke = strokeFrom(trail, frame, { id, colour: mode.colour, width: mode.width });
    history.preview(({ layers }) => ({ layers: [...layers.filter((layer) => layer.id !== id), stroke] }));
  }

  function transform(layerId: string | undefined, by: Vector, scale: number) {
    if (mode.kind === 'crop') {
      history.preview((now) => {
        const zoomed = keepInside({ ...now.crop, zoom: now.crop.zoom * scale }, photo.size);
        return recrop(now, swipe(zoomed, photo.size, frame, by), photo.size);
      });
    } else if (layerId)
      history.changeLayer(layerId, (layer) => scaleLayer(moveLayer(layer, frame, by), scale));
  }

  const touches = useTouches({
    start(at) {
      const touched = mode.kind === 'arrange' ? layerAt(edit.layers, frame, onFrame(at), REACH) : undefined;
      gesture.current = { layerId: mode.kind === 'draw' ? newId() : touched?.id, trail: [] };
      if (touched) onSelect(touched.id);
      extendStroke(at);
    },
    drag({ at, by, fingers }) {
      if (mode.kind !== 'draw') transform(gesture.current.layerId, by, 1);
      else if (fingers === 1) extendStroke(at);
    },
    pinch(factor) {
      // Two fingers rarely fit on a small layer, so a pinch anywhere scales the selected one.
      if (mode.kind !== 'draw') transform((gesture.current.layerId ??= selected?.id), { x: 0, y: 0 }, factor);
    },
    end() {
      if (!gesture.current.layerId) onSelect(undefined);
      history.settle();
    },
  });

  const mouseAndKeys = {
    tabIndex: 0,
    onWheel: ({ deltaY }: WheelEvent) =>
      transform(selected?.id, { x: 0, y: 0 }, 2 ** (-deltaY / WHEEL_STEPS_PER_DOUBLING)),
    onMouseLeave: history.settle,
    onKeyDown({ key }: KeyboardEvent) {
      const by = STEP_BY_KEY[key];
      if (by) transform(selected?.id, by, 1);
    },
    onKeyUp: history.settle,
  } as unknown as ViewProps;

  function draw(canvas: SkCanvas) {
    canvas.translate(corner.x, corner.y);
    drawEdit(canvas, { photo: photo.preview, typeface: photo.typeface, edit }, frame);
  }

  return (
    <>
      <PreviewCanvas size={room} draw={draw} />
      <FrameOverlay frame={frame} corner={corner} cropping={mode.kind === 'crop'} selected={selected} />
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={touches}>
          <View {...mouseAndKeys} accessible role="img" aria-label={t('preview')} style={styles.touchArea} />
        </GestureDetector>
      </GestureHandlerRootView>
      {mode.kind === 'arrange' && <LayerActions selected={selected} history={history} onSelect={onSelect} />}
    </>
  );
}

export function Stage(props: StageProps) {
  const [room, setRoom] = useState<Size>();
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) => setRoom({ width: layout.width, height: layout.height })}
    >
      {room && room.height > 3 * space.lg && <SizedStage {...props} room={room} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A photo is judged against a dark ground in either theme.
  stage: { flex: 1, overflow: 'hidden', backgroundColor: palettes.dark.bg },
  touchArea: { flex: 1, outlineOffset: -2 },
});
