import { dotted } from '@spotter/domain/text/dotted';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { toast } from '@/platform/device/toast';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { goBack } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { Notice } from '@/ui/status/notice';
import { DetailsFields, faultOf } from './details-fields';
import { isEmpty, locationOf, timeOf, type Draft } from './draft';
import { confirmDeletion, DraftList } from './draft-list';
import { deleteDraft } from './drafts';
import { MediaField } from './media-field';
import { publish } from './publish';
import { useSuggested } from './suggestions';
import { useTexts } from './texts';
import { useDraft } from './use-draft';

interface NewPostProps {
  initial: Draft;
  otherDrafts: Draft[];
  onOpen: (draft: Draft) => void;
}

export function NewPost({ initial, otherDrafts, onOpen }: NewPostProps) {
  const t = useTexts();
  const editor = useDraft(initial);
  const { draft } = editor;
  const location = locationOf(draft);
  const suggested = useSuggested(draft, location);
  const [openedAt] = useState(() => new Date());
  const takenAt = timeOf(draft, openedAt).takenAt ?? '';
  const [state, setState] = useState<'editing' | 'refused' | 'publishing'>('editing');
  const isStored = draft !== initial && !isEmpty(draft);

  // So that reloading the page brings this draft back.
  useEffect(() => {
    if (isStored) router.setParams({ draft: draft.id });
  }, [isStored, draft.id]);

  async function submit() {
    const fault = draft.files.length === 0 ? 'needsMedia' : faultOf({ ...draft, takenAt });
    setState(fault ? 'refused' : 'publishing');
    if (fault) return toast.error(t(fault));
    try {
      await editor.release(() => publish(draft));
      router.dismissTo('/');
    } catch (error) {
      setState('editing');
      toast.error(error);
    }
  }

  function close() {
    if (isStored) toast.info(t('draftSaved'));
    goBack();
  }

  async function remove() {
    if (await confirmDeletion())
      await editor.release(() => deleteDraft(draft)).then(() => goBack(), toast.error);
  }

  return (
    <Screen
      title={t('title')}
      width="form"
      back="close"
      onBack={close}
      actions={!isEmpty(draft) && <IconButton icon={Trash} label={t('deleteDraft')} onPress={remove} />}
      footer={
        <Button
          label={t('publish')}
          loading={state === 'publishing'}
          disabled={editor.isReading}
          onPress={submit}
        />
      }
    >
      <MediaField editor={editor} suggestedText={dotted(draft.registration, suggested.filled.airport)} />
      {editor.problems.map((problem, index) => (
        <Notice key={index} tone="danger" text={problem} />
      ))}
      {isEmpty(draft) && otherDrafts.length > 0 && <DraftList drafts={otherDrafts} onOpen={onOpen} />}
      <DetailsFields
        details={draft}
        location={location}
        takenAt={takenAt}
        suggested={suggested}
        showsErrors={state === 'refused'}
        onChange={editor.change}
      />
    </Screen>
  );
}
