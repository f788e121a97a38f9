import { dotted } from '@spotter/domain/text/dotted';
import { useMutation } from '@tanstack/react-query';
import { useApiPages, write } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { useFormat } from '@/platform/language/format';
import { Button, type ButtonProps } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { confirm } from '@/ui/overlays/dialogs';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from './texts';

interface UndoButtonProps extends Pick<ButtonProps, 'variant'> {
  id: string;
  name: string;
  hasPhotos?: boolean;
  onUndone?: () => void;
}

/** A folder's photos go in steps, since one request for thousands would outlast its deadline. */
async function undoImport(id: string, hasPhotos: boolean) {
  const request = { params: { id } };
  for (let isLeft = hasPhotos; isLeft;)
    isLeft = (await write('DELETE /logbook/imports/:id/photos', request)).left > 0;
  await write('DELETE /logbook/imports/:id', request);
}

export function UndoButton({ id, name, hasPhotos = false, onUndone, variant }: UndoButtonProps) {
  const t = useTexts();
  const undo = useMutation({
    mutationFn: () => undoImport(id, hasPhotos),
    onError: (error) => toast.error(error),
    onSuccess() {
      toast.success(t('undone'));
      onUndone?.();
    },
  });
  async function ask() {
    const question = {
      title: t('undoTitle'),
      message: t(hasPhotos ? 'undoPhotosMessage' : 'undoMessage', { name }),
      action: t('undoAction'),
      danger: true,
    };
    if (await confirm(question)) undo.mutate();
  }
  return <Button variant={variant} label={t('undo')} loading={undo.isPending} onPress={ask} />;
}

export function EarlierImports() {
  const t = useTexts();
  const common = useCommonTexts();
  const format = useFormat();
  const imports = useApiPages('GET /logbook/imports');
  if (!imports.data?.length) return null;
  return (
    <Section title={t('earlier')}>
      <Card list>
        {imports.data.map(({ id, fileName, createdAt, entries, photos }) => (
          <Row
            key={id}
            title={fileName}
            subtitle={dotted(
              format.date(createdAt),
              t('entries', format.counted(entries)),
              photos > 0 && t('photos', format.counted(photos)),
            )}
            action={<UndoButton id={id} name={fileName} hasPhotos={photos > 0} variant="text" />}
          />
        ))}
      </Card>
      {imports.hasNextPage && (
        <Button variant="text" label={common('more')} onPress={() => imports.fetchNextPage()} />
      )}
    </Section>
  );
}
