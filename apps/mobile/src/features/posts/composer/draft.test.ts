import { newPost } from '@spotter/domain/posts/input';
import { NO_EDIT } from '@spotter/domain/studio/edit';
import { newId } from '@/platform/data/new-id';
import { admit, emptyDraft, locationOf, toNewPost, withFiles, withoutFile, type DraftFile } from './draft';

const HOME = { lat: 48.1, lng: 11.5 };
const FENCE = { lat: 48.35, lng: 11.78 };

const file = (facts: Partial<DraftFile> = {}, point: typeof HOME | null = null): DraftFile => ({
  id: newId(),
  bytes: 100,
  name: 'photo.jpg',
  kind: 'image',
  type: 'image/jpeg',
  durationMs: null,
  camera: { model: 'EOS R5' },
  capture: { takenAt: null, offsetMinutes: null, point },
  ...facts,
});
const draftOf = (...files: DraftFile[]) => ({ ...emptyDraft(newId()), files });

test('a post takes five images or one video', () => {
  const [video, six] = [file({ kind: 'video' }), Array.from({ length: 6 }, () => file())];
  expect(admit([], six)).toEqual({ admitted: six.slice(0, 5), refusal: 'too_many' });
  expect(admit([file()], [video])).toEqual({ admitted: [], refusal: 'video_alone' });
  expect(admit([], [video, file()])).toEqual({ admitted: [video], refusal: 'video_alone' });
});

test('a cleared location stays cleared when another located photo joins', () => {
  expect(locationOf({ ...draftOf(file({}, HOME), file({}, FENCE)), location: null })).toBeNull();
});

test('sharing one photo’s place never shares the next one’s', () => {
  const atFence = file({}, FENCE);
  const draft = {
    ...draftOf(atFence, file({}, HOME)),
    location: { ...FENCE, source: 'exif', shared: true } as const,
  };
  expect(locationOf(withoutFile(draft, atFence.id))).toEqual({ ...HOME, source: 'exif', shared: false });
});

test('an edited photo is sent in place of its original, with what the original knew', () => {
  const edited = {
    id: newId(),
    bytes: 50,
    edit: { ...NO_EDIT, crop: { ...NO_EDIT.crop, format: '4:5' as const } },
  };
  const post = newPost.parse(toNewPost(draftOf(file({ edited }, FENCE)), new Date(2027, 4, 3, 23, 30)));
  expect(post).toMatchObject({
    takenAt: '2027-05-03T23:30:00',
    location: FENCE,
    files: [{ id: edited.id, bytes: 50, format: '4:5', camera: { model: 'EOS R5' } }],
  });
});

test("a file's name and tags fill in what the member has not, and leave with the file", () => {
  const named = file({
    subject: { registrations: ['D-ABYT'], airport: 'FRA', day: '2015-08-30', time: null },
  });
  const draft = withFiles(draftOf(), [named]);
  expect(toNewPost(draft, new Date())).toMatchObject({
    registration: 'D-ABYT',
    airport: 'FRA',
    takenAt: '2015-08-30T12:00:00',
  });
  expect(withoutFile(draft, named.id)).toMatchObject({ registration: '', airport: undefined });

  const typed = { registration: 'D-AIMA', airport: null };
  expect(withFiles({ ...draftOf(), ...typed }, [named])).toMatchObject(typed);
});
