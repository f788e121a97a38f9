import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LocalPicture } from '@/features/attachments';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { Slider } from '@/ui/controls/slider';
import { Touchable } from '@/ui/controls/touchable';
import { HStack, VStack } from '@/ui/layout/stack';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import type { DraftFile } from './draft';
import { useTexts } from './texts';

const STRIP_FRAMES = 6;
const STEP_MS = 100;

interface CoverPickerProps {
  file: DraftFile;
  onDone: (timeMs: number) => void;
  onClose: () => void;
}

export function CoverPicker({ file, onDone, onClose }: CoverPickerProps) {
  const t = useTexts();
  const common = useCommonTexts();
  const format = useFormat();
  const [timeMs, setTime] = useState(file.coverTimeMs ?? 0);
  // No frame starts at a clip's very end.
  const steps = Math.max(0, Math.floor((file.durationMs ?? 0) / STEP_MS) - 1);
  const stripTimes = Array.from(
    { length: STRIP_FRAMES },
    (_, index) => Math.round((steps * index) / (STRIP_FRAMES - 1)) * STEP_MS,
  );
  const seconds = (ms: number) => `${format.number(ms / 1000, 1)} s`;

  function done() {
    onDone(timeMs);
    onClose();
  }

  return (
    <Sheet
      title={t('chooseCover')}
      onClose={onClose}
      footer={<Button label={common('done')} onPress={done} />}
    >
      <LocalPicture
        media={file}
        timeMs={timeMs}
        edge={960}
        fit="contain"
        alt={t('cover')}
        style={styles.large}
      />
      <VStack gap="xs">
        <HStack gap="xs">
          {[...new Set(stripTimes)].map((time) => (
            <Touchable
              key={time}
              aria-label={seconds(time)}
              onPress={() => setTime(time)}
              style={styles.cell}
            >
              <LocalPicture media={file} timeMs={time} edge={160} style={styles.frame} />
            </Touchable>
          ))}
        </HStack>
        <HStack>
          <Slider
            label={t('coverTime')}
            value={timeMs}
            min={0}
            max={steps * STEP_MS}
            step={STEP_MS}
            onChange={setTime}
          />
        </HStack>
        <Text mono center color="muted">
          {seconds(timeMs)}
        </Text>
      </VStack>
    </Sheet>
  );
}

const styles = StyleSheet.create({ large: { aspectRatio: 3 / 2 }, cell: { flex: 1 }, frame: { height: 52 } });
