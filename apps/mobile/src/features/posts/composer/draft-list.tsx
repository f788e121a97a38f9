import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { toast } from '@/platform/device/toast';
import { useFormat } from '@/platform/language/format';
import { IconButton } from '@/ui/controls/icon-button';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { confirmDelete } from '@/ui/overlays/dialogs';
import type { Draft } from './draft';
import { DraftPicture } from './draft-picture';
import { deleteDraft } from './drafts';
import { useTexts } from './texts';

export function confirmDeletion() {
  const t = useTexts.translate;
  return confirmDelete({ title: t('deleteDraftTitle'), message: t('deleteDraftMessage') });
}

async function askToDelete(draft: Draft) {
  if (await confirmDeletion()) await deleteDraft(draft).catch(toast.error);
}

export function DraftList({ drafts, onOpen }: { drafts: Draft[]; onOpen: (draft: Draft) => void }) {
  const t = useTexts();
  const format = useFormat();
  return (
    <Section title={t('drafts')} aside={String(drafts.length)}>
      <Card list>
        {drafts.map((draft) => {
          const [file] = draft.files;
          const title = draft.caption.trim() || draft.registration || t('draft');
          return (
            <Row
              key={draft.id}
              title={title}
              subtitle={format.relative(draft.savedAt)}
              icon={file ? undefined : FileText}
              leading={file && <DraftPicture file={file} style={{ width: 64, height: 48 }} />}
              onPress={() => onOpen(draft)}
              action={
                <IconButton
                  icon={Trash}
                  color="muted"
                  label={`${t('deleteDraft')}: ${title}`}
                  onPress={() => askToDelete(draft)}
                />
              }
            />
          );
        })}
      </Card>
    </Section>
  );
}
