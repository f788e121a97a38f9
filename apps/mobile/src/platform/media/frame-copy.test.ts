import { frameCopy } from './frame-copy';

const mockSteps: unknown[] = [];
let mockSize = { width: 0, height: 0 };

jest.mock('expo-file-system', () => ({
  File: function (uri: string) {
    return { delete: () => mockSteps.push(`delete ${uri}`) };
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: (size: object) => mockSteps.push(size),
      release() {},
      renderAsync: async () => ({
        ...mockSize,
        release() {},
        saveAsync: async () => ({ uri: 'copy.jpg', base64: '/9j/' }),
      }),
    }),
  },
}));

test.each([
  [{ width: 4000, height: 6000 }, [{ height: 2560 }, 'delete copy.jpg']],
  [{ width: 1200, height: 800 }, ['delete copy.jpg']],
])('a photo of %o is shrunk but never enlarged, and leaves no copy behind', async (size, steps) => {
  mockSize = size;
  mockSteps.length = 0;
  expect(await frameCopy({ file: 'photo.heic', type: 'image/heic' }, { edge: 2560, quality: 0.9 })).toBe(
    '/9j/',
  );
  expect(mockSteps).toEqual(steps);
});
