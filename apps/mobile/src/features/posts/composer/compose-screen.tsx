import { point } from '@spotter/domain/api/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { newId } from '@/platform/data/new-id';
import { PendingForm } from '@/ui/forms/pending-form';
import { emptyDraft, type Draft } from './draft';
import { useDrafts } from './drafts';
import { EditPost } from './edit-post';
import { NewPost } from './new-post';
import { useTexts } from './texts';

type Params = Partial<Record<'draft' | 'edit' | 'registration' | 'lat' | 'lng', string>>;

/** Most cameras have no GPS, so a post that is begun on a spot's page takes that spot's place. */
function givenLocation({ lat, lng }: Params): Draft['location'] {
  const given = point.safeParse({ lat: Number(lat), lng: Number(lng) }).data;
  return given && { ...given, source: 'manual', shared: false };
}

function Composer({ drafts, params }: { drafts: Draft[]; params: Params }) {
  const [initial, setInitial] = useState<Draft>(
    () =>
      drafts.find(({ id }) => id === params.draft) ?? {
        ...emptyDraft(newId()),
        registration: params.registration ?? '',
        location: givenLocation(params),
      },
  );

  function open(draft: Draft) {
    setInitial(draft);
    router.setParams({ draft: draft.id });
  }

  return (
    <NewPost
      key={initial.id}
      initial={initial}
      otherDrafts={drafts.filter(({ id }) => id !== initial.id)}
      onOpen={open}
    />
  );
}

export function ComposeScreen() {
  const t = useTexts();
  const params = useLocalSearchParams<Params>();
  const drafts = useDrafts();
  if (params.edit) return <EditPost id={params.edit} />;
  if (drafts.data && drafts.isFetchedAfterMount) return <Composer drafts={drafts.data} params={params} />;
  return <PendingForm title={t('title')} back="close" query={drafts} />;
}
