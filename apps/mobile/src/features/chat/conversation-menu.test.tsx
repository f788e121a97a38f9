import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing/render-screen';
import { confirm, showMenu } from '@/ui/overlays/dialogs';
import { ConversationMenu } from './conversation-menu';

jest.mock('@/ui/overlays/dialogs', () => ({
  ...jest.requireActual('@/ui/overlays/dialogs'),
  showMenu: jest.fn(),
  confirm: jest.fn(),
}));

const choose = (label) =>
  act(jest.mocked(showMenu).mock.lastCall[0].find((item) => item?.label === label).onPress);

async function openMenu(details) {
  const conversation = { id: 'a', title: 'Zaunteam', peer: null, members: [], removable: [], ...details };
  await renderScreen(<ConversationMenu conversation={conversation} />);
  await fireEvent.press(screen.getByLabelText(/^Mehr/));
}

test.each(['direct', 'group'])('leaving a %s chat says that its history goes', async (kind) => {
  await openMenu({ kind });
  await choose('Chat verlassen');
  expect(jest.mocked(confirm).mock.lastCall[0].message).toMatch(/Verlauf/);
});

test('the host is asked before a member is removed', async () => {
  await openMenu({ kind: 'group', removable: [{ id: 'b', displayName: 'Mara' }] });
  await choose('Mitglied entfernen');
  await choose('Mara');
  expect(jest.mocked(confirm).mock.lastCall[0].title).toBe('Mara aus der Gruppe entfernen?');
});
