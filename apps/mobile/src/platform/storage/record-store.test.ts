import AsyncStorage from '@react-native-async-storage/async-storage';
import { defineFormat, recordStore } from './record-store';
import { clearRecords } from './shelf';

const toLines = ({ text, ...note }) => ({ ...note, lines: [text] });
const pinned = (note) => ({ ...note, pinned: false });
const notes = (...upgrades) => recordStore(defineFormat('notes', upgrades), 'anna');

afterEach(clearRecords);

test("records are one member's, and gone after signing out", async () => {
  await notes().put({ id: '1' });
  expect([await notes().all(), await recordStore(defineFormat('notes', []), 'ben').all()]).toEqual([
    [{ id: '1' }],
    [],
  ]);
  await clearRecords();
  expect(await notes().all()).toEqual([]);
});

test('each record goes through the upgrades that came after it, once', async () => {
  await AsyncStorage.setItem('records/notes/anna/1', '{"id":"1","text":"first"}');
  await notes(toLines).put({ id: '2', lines: ['second'] });
  await notes(toLines, pinned).put({ id: '3', lines: ['third'], pinned: true });
  expect(await notes(toLines, pinned).all()).toEqual([
    { id: '1', lines: ['first'], pinned: false },
    { id: '2', lines: ['second'], pinned: false },
    { id: '3', lines: ['third'], pinned: true },
  ]);
});

test('an older build passes over a newer record, and leaves it whole', async () => {
  await notes(toLines).put({ id: '1', lines: ['new'] });
  expect(await notes().all()).toEqual([]);
  expect(await notes(toLines).all()).toEqual([{ id: '1', lines: ['new'] }]);
});
