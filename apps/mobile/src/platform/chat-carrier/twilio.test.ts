import { Client } from '@twilio/conversations';
import { connectTwilio } from './twilio';

jest.mock('@twilio/conversations', () => {
  const EventEmitter = jest.requireActual('node:events');
  return { Client: jest.fn(() => Object.assign(new EventEmitter(), { updateToken: jest.fn() })) };
});
jest.useFakeTimers();

function connect(renew = async () => ({ token: 'second' })) {
  const listeners = {
    onMessage: jest.fn(),
    onTyping: jest.fn(),
    onReconnect: jest.fn(),
    onLost: jest.fn(),
    renew,
  };
  connectTwilio({ token: 'first', region: 'ie1' }, listeners);
  return { ...listeners, client: Client.mock.results.at(-1).value };
}

test("Twilio's events become ours, and an expiring token is renewed", async () => {
  const { client, onMessage, onTyping } = connect();
  expect(Client).toHaveBeenCalledWith('first', { region: 'ie1' });
  client.emit('messageAdded', { attributes: { messageId: 'm1' } });
  client.emit('messageAdded', { attributes: null, body: 'Not from our server' });
  client.emit('typingStarted', { identity: 'lena', conversation: { uniqueName: 'c1' } });
  await client.listeners('tokenAboutToExpire')[0]();

  expect(onMessage.mock.calls).toEqual([['m1']]);
  expect(onTyping.mock.calls).toEqual([['c1', 'lena']]);
  expect(client.updateToken).toHaveBeenCalledWith('second');
});

test('connecting with many conversations fetches what was missed once', () => {
  const { client, onReconnect } = connect();
  client.emit('connectionStateChanged', 'connected');
  for (let joined = 0; joined < 50; joined++) client.emit('conversationJoined', {});
  jest.runAllTimers();
  expect(onReconnect).toHaveBeenCalledTimes(1);
});

test('a client that cannot start or cannot renew its token is given up', async () => {
  const { client, onLost } = connect(() => Promise.reject(new Error('The server is down')));
  client.emit('initFailed', { error: { terminal: true } });
  await client.listeners('tokenExpired')[0]();
  expect(onLost).toHaveBeenCalledTimes(2);
});
