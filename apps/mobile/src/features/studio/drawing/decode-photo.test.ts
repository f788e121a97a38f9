import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';
import { decodePhoto } from './decode-photo';

const mockConverted = { uri: '', savedAs: jest.fn() };

jest.mock('@shopify/react-native-skia', () => ({
  Skia: {
    Data: { fromBytes: (bytes: Uint8Array) => ({ bytes, dispose() {} }) },
    // Like Skia, it has no codec for HEIC.
    Image: {
      MakeImageFromEncoded: ({ bytes }: { bytes: Uint8Array }) => (bytes[0] === 0xff ? { bytes } : null),
    },
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      renderAsync: async () => ({
        release() {},
        saveAsync: async (options: object) => (mockConverted.savedAs(options), { uri: mockConverted.uri }),
      }),
    }),
  },
}));

async function jpegIn(profile: string) {
  const file = new File(Paths.cache, `${profile}.jpg`);
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
  await file.write(new Uint8Array(await image.withIccProfile(profile).jpeg().toBuffer()));
  return file.uri;
}

test.each(['srgb', 'p3'])('a JPEG in %s goes to Skia with its gamut', async (gamut) => {
  expect(await decodePhoto({ file: await jpegIn(gamut), type: 'image/jpeg' })).toMatchObject({ gamut });
});

test("a HEIC goes through the system's codec at full quality, and keeps the gamut that comes out", async () => {
  mockConverted.uri = await jpegIn('p3');
  expect(await decodePhoto({ file: 'file:///IMG_1.heic', type: 'image/heic' })).toMatchObject({
    gamut: 'p3',
  });
  expect(mockConverted.savedAs).toHaveBeenCalledWith({ format: 'jpeg', compress: 1 });
});
