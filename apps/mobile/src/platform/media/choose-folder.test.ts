import { chooseFolder } from './choose-folder';

const mockPick = jest.fn();

jest.mock('expo-file-system', () => ({
  Directory: class {
    static pickDirectoryAsync = () => mockPick();
  },
}));

const { Directory } = jest.requireMock('expo-file-system');
const folder = (name: string, ...items: object[]) =>
  Object.assign(new Directory(), { name, list: () => items });

test("a phone's folder gives every file below it with its path, without Android's volume", async () => {
  mockPick.mockResolvedValue(
    folder('primary:Spotting', folder('FRA', { name: 'D-ABYT.jpg', uri: 'content://1' })),
  );
  expect(await chooseFolder()).toEqual([
    { name: 'D-ABYT.jpg', path: 'Spotting/FRA/D-ABYT.jpg', file: 'content://1' },
  ]);
});

test('closing the picker is no failure, but a refusal is', async () => {
  for (const code of ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']) {
    mockPick.mockRejectedValue({ code });
    expect(await chooseFolder()).toBeNull();
  }
  mockPick.mockRejectedValue({ code: 'ERR_MISSING_PERMISSION' });
  await expect(chooseFolder()).rejects.toMatchObject({ code: 'ERR_MISSING_PERMISSION' });
});
