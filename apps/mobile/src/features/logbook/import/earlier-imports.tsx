import { useApiMutation, useApiPages } from '@/platform/data/queries';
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
  onUndone?: () => void;
}

export function UndoButton({ id, name, onUndone, variant }: UndoButtonProps) {
  const t = useTexts();
  const undo = useApiMutation('DELETE /logbook/imports/:id', {
    onSuccess() {
      toast.success(t('undone'));
      onUndone?.();
    },
  });
  async function ask() {
    const question = {
      title: t('undoTitle'),
      message: t('undoMessage', { name }),
      action: t('undoAction'),
      danger: true,
    };
    if (await confirm(question)) undo.mutate({ params: { id } });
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
        {imports.data.map(({ id, fileName, createdAt, entries }) => (
          <Row
            key={id}
            title={fileName}
            subtitle={`${format.date(createdAt)} · ${t('entries', { count: entries, number: format.number(entries) })}`}
            action={<UndoButton id={id} name={fileName} variant="text" />}
          />
        ))}
      </Card>
      {imports.hasNextPage && (
        <Button variant="text" label={common('more')} onPress={() => imports.fetchNextPage()} />
      )}
    </Section>
  );
}
