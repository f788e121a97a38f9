import { changesPixels, NO_EDIT } from '@spotter/domain/studio/edit';
import type { Layer } from '@spotter/domain/studio/layers';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ComponentProps } from 'react';
import { toast } from '@/platform/device/toast';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { confirmDiscard } from '@/ui/overlays/dialogs';
import { useCommonTexts } from '@/ui/texts';
import { exportJpeg } from './drawing/export-jpeg';
import type { OpenPhoto } from './open-photo';
import { SavingCover } from './saving-cover';
import { Stage, type StageMode } from './stage';
import { StudioFrame } from './studio-frame';
import { useTexts } from './texts';
import { ColourPicker, COLOURS } from './tools/colour-picker';
import { DrawTool, PEN_WIDTHS } from './tools/draw-tool';
import { FilterTool, FormatTool, LightTool } from './tools/picture-tools';
import { StickerTool } from './tools/sticker-tool';
import { TextTool } from './tools/text-tool';
import { ToolBar, type Tool } from './tools/tool-bar';
import type { StudioProps } from './types';
import { useEditHistory } from './use-edit-history';
import { Workbench } from './workbench';

export { openPhoto } from './open-photo';

const LAYER_TOOLS: Tool[] = ['text', 'sticker', 'draw'];

export function Editor({
  photo,
  edit: initial = NO_EDIT,
  subtitle,
  suggestedText,
  onDone,
  onClose,
}: StudioProps & { photo: OpenPhoto }) {
  const t = useTexts();
  const common = useCommonTexts();
  const history = useEditHistory(initial);
  const [tool, setTool] = useState<Tool>('filter');
  const [selectedId, select] = useState<string>();
  const [colour, setColour] = useState(COLOURS.white);
  const [penWidth, setPenWidth] = useState<number | null>(PEN_WIDTHS.medium);
  const [saving, setSaving] = useState<ComponentProps<typeof SavingCover>>();

  const { edit } = history;
  const isChanged = JSON.stringify(edit) !== JSON.stringify(initial);
  const worksOnLayers = LAYER_TOOLS.includes(tool);
  const pen = tool === 'draw' && penWidth !== null ? { colour, width: penWidth } : undefined;
  const mode: StageMode = pen ? { kind: 'draw', ...pen } : { kind: worksOnLayers ? 'arrange' : 'crop' };
  const selected = mode.kind === 'arrange' ? edit.layers.find(({ id }) => id === selectedId) : undefined;

  function add(layer: Layer) {
    history.apply(({ layers }) => ({ layers: [...layers, layer] }));
    select(layer.id);
  }

  function recolour(next: string) {
    setColour(next);
    if (selected) history.changeLayer(selected.id, (layer) => ({ ...layer, colour: next }));
    history.settle();
  }

  async function render() {
    if (!changesPixels(edit)) return onDone(null);
    const stopper = new AbortController();
    const report = (share: number) => setSaving({ share, onCancel: () => stopper.abort() });
    report(0);
    const scene = { photo: photo.original, typeface: photo.typeface, edit };
    const jpeg = await exportJpeg(scene, stopper.signal, report);
    if (jpeg) await onDone({ edit, jpeg });
  }

  async function save() {
    if (!isChanged) return onClose();
    await render().catch(() => toast.error(t('cannotSave')));
    setSaving(undefined);
  }

  async function close() {
    if (saving) saving.onCancel();
    else if (!isChanged || (await confirmDiscard())) onClose();
  }

  return (
    <StudioFrame
      subtitle={subtitle}
      onClose={close}
      action={<Button compact label={common('done')} disabled={!!saving} onPress={save} />}
      history={
        <>
          <IconButton icon={Undo} label={t('undo')} disabled={!history.canUndo} onPress={history.undo} />
          <IconButton icon={Redo} label={t('redo')} disabled={!history.canRedo} onPress={history.redo} />
        </>
      }
    >
      <Workbench
        stage={<Stage photo={photo} history={history} mode={mode} selected={selected} onSelect={select} />}
        toolBar={<ToolBar value={tool} onChange={setTool} />}
      >
        {tool === 'format' && <FormatTool photo={photo} history={history} />}
        {tool === 'filter' && <FilterTool photo={photo} history={history} />}
        {tool === 'light' && <LightTool history={history} />}
        {tool === 'text' && (
          <TextTool
            photo={photo}
            history={history}
            selected={selected}
            colour={colour}
            suggestedText={suggestedText}
            onAdd={add}
          />
        )}
        {tool === 'sticker' && <StickerTool colour={colour} onAdd={add} />}
        {tool === 'draw' && <DrawTool width={penWidth} onChange={setPenWidth} />}
        {worksOnLayers && <ColourPicker value={selected?.colour ?? colour} onChange={recolour} />}
      </Workbench>
      {saving && <SavingCover {...saving} />}
    </StudioFrame>
  );
}
