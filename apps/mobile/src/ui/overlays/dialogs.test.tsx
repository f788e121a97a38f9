import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { confirmDelete, DialogHost, showMenu } from './dialogs';

jest.unmock('react-native/Libraries/Modal/Modal');

const modals = () => screen.container.queryAll(({ type }) => type.includes('Modal'));

/** On iOS, nothing may follow from the press until the system reports that the modal has left. */
async function choose(name, effect) {
  await fireEvent.press(screen.getByRole('button', { name }));
  if (Platform.OS !== 'ios') return;
  expect(effect).not.toHaveBeenCalled();
  expect(modals()[0].props.visible).toBe(false);
  await act(() => modals()[0].props.onDismiss());
}

beforeEach(() => render(<DialogHost />));

test('a menu entry acts once the menu has left, also in a menu that another has opened', async () => {
  const share = jest.fn();
  const more = jest.fn(() => showMenu([{ label: 'Teilen', onPress: share }]));
  await act(() => showMenu([{ label: 'Weitere', onPress: more }]));
  await choose('Weitere', more);
  expect(modals()[0].props.visible).toBe(true);
  await choose('Teilen', share);
  expect(share).toHaveBeenCalledTimes(1);
  expect(modals()).toHaveLength(0);
});

test.each([
  ['Löschen', true],
  ['Abbrechen', false],
  ['Schließen', false],
])('a question gives the answer of "%s" once it has left', async (name, answer) => {
  const answered = jest.fn();
  await act(() => void confirmDelete({ title: 'Spot löschen?' }).then(answered));
  await choose(name, answered);
  expect(answered.mock.calls).toEqual([[answer]]);
  expect(modals()).toHaveLength(0);
});

test('a dialog turns with the phone', async () => {
  await act(() => showMenu([]));
  expect(modals()[0].props.supportedOrientations).toContain('landscape');
  await choose('Schließen', jest.fn());
});
