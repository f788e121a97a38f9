import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Film from 'lucide-react-native/icons/film';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Studio } from '@/features/studio';
import { useDroppedFiles } from '@/platform/media/use-dropped-files';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { DropZone, useDropTexts } from '@/ui/forms/drop-zone';
import { HStack, VStack } from '@/ui/layout/stack';
import { Icon } from '@/ui/pictures/icon';
import { Badge } from '@/ui/status/badge';
import { Notice } from '@/ui/status/notice';
import { useCommonTexts } from '@/ui/texts';
import { makeStyles, useColors } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import { CoverPicker } from './cover-picker';
import { moveFile, type DraftFile } from './draft';
import { DraftPicture } from './draft-picture';
import { useTexts } from './texts';
import type { DraftEditor } from './use-draft';

export function MediaField({ editor, suggestedText }: { editor: DraftEditor; suggestedText: string }) {
  const t = useTexts();
  const common = useCommonTexts();
  const dropTexts = useDropTexts();
  const styles = useStyles();
  const colors = useColors();
  const [shownId, show] = useState<string>();
  const [opened, open] = useState<DraftFile>();
  const isHovered = useDroppedFiles(editor.add);
  const { files } = editor.draft;
  const shown = files.find(({ id }) => id === shownId) ?? files[0];
  if (!shown) {
    return (
      <DropZone
        icon={ImagePlus}
        label={t('choose')}
        hint={t('limits')}
        isReading={editor.isReading}
        isHovered={isHovered}
        onPress={editor.pick}
      />
    );
  }

  const isVideo = shown.kind === 'video';
  const nameOf = (file: DraftFile) => t('picture', { number: files.indexOf(file) + 1, total: files.length });

  const move = (by: number) => {
    show(shown.id);
    void editor.change({ files: moveFile(files, shown.id, by) });
  };

  return (
    <VStack gap="sm">
      <DraftPicture
        file={shown}
        edge={1280}
        fit="contain"
        alt={isVideo ? t('video') : nameOf(shown)}
        style={styles.large}
      >
        {shown.edited && (
          <Badge tone="photo" icon={SlidersHorizontal} label={t('edited')} style={styles.badge} />
        )}
        {isVideo && <Badge tone="photo" icon={Film} label={t('cover')} style={styles.badge} />}
      </DraftPicture>
      {!isVideo && (
        <HStack gap="xs">
          {files.map((file) => (
            <Touchable
              key={file.id}
              aria-label={nameOf(file)}
              aria-pressed={file === shown}
              onPress={() => show(file.id)}
              style={[styles.tile, file === shown && styles.selected]}
            >
              <DraftPicture file={file} style={styles.thumbnail} />
            </Touchable>
          ))}
          <Touchable aria-label={t('addMore')} onPress={editor.pick} style={[styles.tile, styles.more]}>
            {editor.isReading ? (
              <ActivityIndicator aria-label={dropTexts('reading')} color={colors.accent} />
            ) : (
              <Icon icon={Plus} color="accent" />
            )}
          </Touchable>
        </HStack>
      )}
      <HStack>
        <Button
          grow
          variant="secondary"
          icon={isVideo ? Film : SlidersHorizontal}
          label={t(isVideo ? 'chooseCover' : 'studio')}
          onPress={() => open(shown)}
        />
        {files.length > 1 && (
          <>
            <IconButton
              variant="secondary"
              icon={ArrowLeft}
              label={t('earlier')}
              disabled={shown === files[0]}
              onPress={() => move(-1)}
            />
            <IconButton
              variant="secondary"
              icon={ArrowRight}
              label={t('later')}
              disabled={shown === files.at(-1)}
              onPress={() => move(1)}
            />
          </>
        )}
        <IconButton
          variant="secondary"
          icon={Trash}
          label={common('remove')}
          onPress={() => editor.remove(shown)}
        />
      </HStack>
      {isHovered && <Notice icon={ImagePlus} text={dropTexts('drop')} />}
      {opened?.kind === 'video' && (
        <CoverPicker
          file={opened}
          onDone={(timeMs) => editor.setCover(opened.id, timeMs)}
          onClose={() => open(undefined)}
        />
      )}
      {opened?.kind === 'image' && (
        <Studio
          media={opened}
          edit={opened.edited?.edit}
          subtitle={nameOf(shown)}
          suggestedText={suggestedText}
          onDone={(result) => editor.setEdit(opened, result).then(() => open(undefined))}
          onClose={() => open(undefined)}
        />
      )}
    </VStack>
  );
}

const useStyles = makeStyles((colors) => ({
  large: { aspectRatio: 3 / 2, borderRadius: radius.card, backgroundColor: colors.surface },
  badge: { position: 'absolute', top: space.sm, left: space.sm },
  tile: {
    flex: 1,
    maxWidth: 72,
    aspectRatio: 1,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.thumbnail + 4,
  },
  selected: { borderColor: colors.accent },
  thumbnail: { flex: 1 },
  more: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.bg,
    backgroundColor: colors.raised,
  },
}));
