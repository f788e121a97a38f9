import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { pickMedia, refusalText } from './pick-media';

const mockLibrary = { status: 'granted', askedFor: jest.fn() };

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-media-library', () => {
  const permission = async () => ({ status: mockLibrary.status, granted: mockLibrary.status === 'granted' });
  const query = {
    gte: () => query,
    lte: () => query,
    exeForMetadata: async () =>
      [33, 34].map((id) => ({
        id: `content://media/external/images/media/${id}`,
        filename: `IMG_${id}.jpg`,
      })),
  };
  return {
    AssetField: { CREATION_TIME: 'creationTime' },
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    Query: jest.fn(() => query),
    Asset: jest.fn((id: string) => ({
      getLocation: async () => (mockLibrary.askedFor(id), { latitude: 47.46, longitude: 8.55 }),
    })),
  };
});

async function pickerGives(fileName: string, content: Uint8Array) {
  const file = new File(Paths.cache, fileName);
  await file.write(content);
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, fileName, width: 8, height: 8 }] });
}

const photo = async (gps: Record<string, string>) =>
  new Uint8Array(
    await sharp({ create: { width: 8, height: 8, channels: 3, background: 'blue' } })
      .withExif({ IFD2: { DateTimeOriginal: '2027:05:03 23:30:00' }, IFD3: gps })
      .jpeg()
      .toBuffer(),
  );
const pickPhoto = async () => (await pickMedia({ kinds: ['image'], limit: 5, withPlace: true })).picked[0]!;

test('the picker is asked for the original, whose south and west become negative', async () => {
  const gps = {
    GPSLatitudeRef: 'S',
    GPSLatitude: '33/1 57/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '70/1 30/1 0/1',
  };
  await pickerGives('IMG_1.jpg', await photo(gps));
  expect((await pickPhoto()).capture).toEqual({
    takenAt: '2027-05-03T23:30:00',
    offsetMinutes: null,
    point: { lat: -33.95, lng: -70.5 },
  });
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current', selectionLimit: 5 }),
  );
});

test("Android reads a blanked place from the library's copy, unless access is denied", async () => {
  await pickerGives('34.jpg', await photo({ GPSLatitude: '0/1 0/1 0/1', GPSLongitude: '0/1 0/1 0/1' }));
  const onAndroid = Platform.OS === 'android';
  expect((await pickPhoto()).capture.point).toEqual(onAndroid ? { lat: 47.46, lng: 8.55 } : null);
  expect(mockLibrary.askedFor.mock.calls).toEqual(
    onAndroid ? [['content://media/external/images/media/34']] : [],
  );

  mockLibrary.status = 'denied';
  expect((await pickPhoto()).capture.point).toBeNull();
});

test('a file is told by its content, and a refusal names it', async () => {
  await pickerGives('notes.jpg', new Uint8Array([35, 69, 88, 84]));
  const { picked, refused } = await pickMedia({ kinds: ['image'], limit: 1 });
  expect([picked, refused.map(refusalText)]).toEqual([
    [],
    [expect.stringMatching(/^notes\.jpg: Dieses Dateiformat/)],
  ]);
});
