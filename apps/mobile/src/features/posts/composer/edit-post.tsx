import { parseRegistration } from '@spotter/domain/aircraft/registration';
import type { PostDetail } from '@spotter/domain/posts/post';
import { useEffect, useState } from 'react';
import { changedFields } from '@/platform/data/changed-fields';
import { useApiMutation, useApiQueryToEdit } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { Button } from '@/ui/controls/button';
import { PendingForm } from '@/ui/forms/pending-form';
import { goBack } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { useAskBeforeLeaving } from '@/ui/layout/use-ask-before-leaving';
import { useCommonTexts } from '@/ui/texts';
import { DetailsFields, faultOf } from './details-fields';
import type { Details } from './draft';
import { useSuggested } from './suggestions';
import { useTexts } from './texts';

const isSameAircraft = (post: PostDetail, { registration }: Partial<Details>) =>
  !registration || parseRegistration(registration) === post.registration;

/** What the post says stays, until another registration or a first location suggests something else, or the location goes. */
function detailsOf(post: PostDetail, changes: Partial<Details>): Details {
  const isCleared = !!post.location && changes.location === null;
  return {
    caption: post.caption,
    registration: post.registration ?? '',
    airport: isCleared ? null : (post.airport ?? (changes.location ? undefined : null)),
    ...(isSameAircraft(post, changes) && { aircraftType: post.aircraftType, airline: post.airline }),
    ...changes,
  };
}

function EditForm({ post }: { post: PostDetail }) {
  const t = useTexts();
  const common = useCommonTexts();
  const [changes, setChanges] = useState<Partial<Details>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const details = detailsOf(post, changes);
  const location = changes.location === undefined ? post.location : changes.location;
  const { seen, filled } = useSuggested(details, location);
  // Type and airline leave with the old registration. Without one, they were the member's own choice.
  const isReplaced = !!post.registration && !isSameAircraft(post, changes);
  const kept = isReplaced ? undefined : post;
  const { airport = null, aircraftType = kept?.aircraftType, airline = kept?.airline } = filled;
  const suggested = { seen, filled: { airport, aircraftType, airline } };
  const save = useApiMutation('PATCH /posts/:id');

  useAskBeforeLeaving(Object.keys(changes).length > 0 && !save.isSuccess);
  useEffect(() => {
    if (save.isSuccess) goBack(`/post/${post.id}`);
  }, [save.isSuccess, post.id]);

  function submit() {
    const fault = faultOf(details);
    setShowsErrors(true);
    if (fault) return toast.error(t(fault));
    const body = changedFields(post, {
      ...details,
      ...suggested.filled,
      registration: details.registration.trim() || null,
    });
    save.mutate({ params: { id: post.id }, body: isReplaced ? { ...body, aircraftType, airline } : body });
  }

  return (
    <Screen
      title={t('editTitle')}
      width="form"
      back="close"
      footer={<Button label={common('save')} loading={save.isPending} onPress={submit} />}
    >
      <DetailsFields
        details={details}
        location={location}
        takenAt={details.takenAt ?? post.takenAt}
        suggested={suggested}
        showsErrors={showsErrors}
        onChange={(change) => setChanges((before) => ({ ...before, ...change }))}
      />
    </Screen>
  );
}

export function EditPost({ id }: { id: string }) {
  const t = useTexts();
  const post = useApiQueryToEdit('GET /posts/:id', { params: { id } });
  if (post.data) return <EditForm post={post.data} />;
  return <PendingForm title={t('editTitle')} back="close" query={post} />;
}
