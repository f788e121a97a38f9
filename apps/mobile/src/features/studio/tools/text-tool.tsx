import type { SkTypeface } from '@shopify/react-native-skia';
import { aspectOf } from '@spotter/domain/studio/geometry';
import { fitWidth, MAX_LAYER_TEXT, type Layer, type TextLayer } from '@spotter/domain/studio/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Signature from 'lucide-react-native/icons/signature';
import { useEffect, useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';
import { newId } from '@/platform/data/new-id';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { Input } from '@/ui/forms/input';
import { HStack } from '@/ui/layout/stack';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from '../texts';
import type { ToolProps } from './picture-tools';

interface TextToolProps extends ToolProps {
  selected?: Layer;
  colour: string;
  suggestedText: string;
  onAdd: (layer: Layer) => void;
}

const isMissing = (typeface: SkTypeface, letter: string) => typeface.getGlyphIDs(letter)[0] === 0;

function TextSheet(props: {
  initial: string;
  typeface: SkTypeface;
  onDone: (text: string) => void;
  onClose: () => void;
}) {
  const t = useTexts();
  const common = useCommonTexts();
  const [typed, setTyped] = useState(props.initial);
  const text = typed.trim().normalize();
  const missing = [...new Set(text)].filter((letter) => isMissing(props.typeface, letter)).join(' ');
  const isUsable = text !== '' && missing === '';
  const field = useRef<TextInputInstance>(null);
  // On the web, the studio's own modal takes back any focus that this sheet asks for while it opens.
  useEffect(() => void requestAnimationFrame(() => field.current?.focus()), []);
  const done = () => isUsable && props.onDone(text);
  return (
    <Sheet
      title={t('text')}
      dirty={typed !== props.initial}
      onClose={props.onClose}
      footer={<Button label={common('done')} disabled={!isUsable} onPress={done} />}
    >
      <Input
        ref={field}
        selectTextOnFocus
        mono
        label={t('textLabel')}
        value={typed}
        maxLength={MAX_LAYER_TEXT}
        error={missing ? t('missingLetters', { letters: missing }) : undefined}
        onChangeText={setTyped}
        onSubmitEditing={done}
      />
    </Sheet>
  );
}

export function TextTool({ photo, history, selected, colour, suggestedText, onAdd }: TextToolProps) {
  const t = useTexts();
  const me = useMe();
  const [writing, setWriting] = useState<TextLayer>();
  const { edit } = history;
  const chosen = selected?.kind === 'text' ? selected : undefined;
  const signature = [...`© ${me.displayName}`]
    .filter((letter) => !isMissing(photo.typeface, letter))
    .join('');

  function start() {
    const others = edit.layers.filter(({ kind }) => kind === 'text').length;
    const text = others === 0 ? suggestedText : '';
    setWriting({
      id: newId(),
      kind: 'text',
      text,
      colour,
      plate: true,
      x: 0.5,
      y: 0.14 + 0.14 * (others % 6),
      scale: 1,
    });
  }

  function save(layer: TextLayer) {
    setWriting(undefined);
    const fitted = fitWidth(layer, { width: aspectOf(edit.crop.format, photo.size), height: 1 });
    if (layer.id !== chosen?.id) return onAdd(fitted);
    history.changeLayer(layer.id, () => fitted);
    history.settle();
  }

  return (
    <>
      <HStack wrap>
        <Button grow compact variant="secondary" icon={Plus} label={t('addText')} onPress={start} />
        {chosen && (
          <Button
            grow
            compact
            variant="secondary"
            icon={Pencil}
            label={t('editText')}
            onPress={() => setWriting(chosen)}
          />
        )}
      </HStack>
      <HStack wrap justify="center">
        {chosen && (
          <Chip
            label={t('plate')}
            selected={chosen.plate}
            onPress={() => save({ ...chosen, plate: !chosen.plate })}
          />
        )}
        <Chip
          icon={Signature}
          label={t('signature')}
          selected={edit.signature !== null}
          onPress={() => history.apply(() => ({ signature: edit.signature ? null : signature.trim() }))}
        />
      </HStack>
      {!chosen && edit.layers.length > 0 && (
        <Text variant="caption" color="muted" center>
          {t('layerHint')}
        </Text>
      )}
      {writing && (
        <TextSheet
          initial={writing.text}
          typeface={photo.typeface}
          onDone={(text) => save({ ...writing, text })}
          onClose={() => setWriting(undefined)}
        />
      )}
    </>
  );
}
