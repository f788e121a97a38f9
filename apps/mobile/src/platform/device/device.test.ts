import { ApiError } from '@spotter/domain/api/errors';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { serverAddress } from '../server/server-address';
import { pickFile, saveFile } from './files';
import { haptics } from './haptics';
import { saveCsv } from './save-csv';
import { shareLink } from './share';
import { toast } from './toast';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

afterEach(() => jest.clearAllMocks());

const sharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

test('a link is shared in the field that the system reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareLink('/post/1', 'D-ABYT');
  const field = Platform.OS === 'ios' ? 'url' : 'message';
  expect(share).toHaveBeenCalledWith({ [field]: `${serverAddress}/post/1`, title: 'D-ABYT' });
});

test('a file is shared from the cache and replaces the last of that name', async () => {
  await saveFile('07L/25R.ics', 'a longer first version', 'text/calendar');
  await saveFile('07L/25R.ics', 'second', 'text/calendar');
  expect(shareAsync).toHaveBeenLastCalledWith(expect.anything(), { mimeType: 'text/calendar' });
  expect(sharedFile().uri).toBe(new File(Paths.cache, '07L-25R.ics').uri);
  expect(await sharedFile().text()).toBe('second');
});

test('a CSV keeps the mark by which Excel knows UTF-8, and a refusal is told', async () => {
  const bytes = [0xef, 0xbb, 0xbf, 0x61];
  await saveCsv('log.csv', Promise.resolve({ arrayBuffer: async () => new Uint8Array(bytes).buffer }));
  expect([...(await sharedFile().bytes())]).toEqual(bytes);

  const tell = jest.spyOn(toast, 'error').mockImplementation(() => {});
  const refusal = new ApiError('offline', 'No answer.');
  await saveCsv('log.csv', Promise.reject(refusal));
  expect(tell).toHaveBeenCalledWith(refusal);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a picked file has the name that the member saw, and closing the picker gives none', async () => {
  const copy = new File(Paths.cache, 'a1b2.csv');
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ assets: [{ name: 'Logbuch.csv', uri: copy.uri }] });
  expect(await pickFile()).toEqual({ name: 'Logbuch.csv', file: copy.uri });

  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile()).toBeUndefined();
});

test('each kind of feedback has its own pattern', () => {
  Object.values(haptics).forEach((play) => play());
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
