import { Client } from '@twilio/conversations';
import { connectTwilio } from './twilio';

jest.mock('@twilio/conversations', () => {
  const EventEmitter = jest.requireActual('node:events');
  return { Client: jest.fn(() => Object.assign(new EventEmitter(), { updateToken: jest.fn() })) };
});

test("Twilio's events become ours, and an expiring token is renewed", async () => {
  const listeners = {
    onMessage: jest.fn(),
    onTyping: jest.fn(),
    onReconnect: jest.fn(),
    renew: async () => ({ token: 'second' }),
  };
  connectTwilio({ token: 'first', region: 'ie1' }, listeners);
  expect(Client).toHaveBeenCalledWith('first', { region: 'ie1' });
  const client = Client.mock.results[0].value;

  client.emit('messageAdded', { attributes: { messageId: 'm1' } });
  client.emit('messageAdded', { attributes: null, body: 'Not from our server' });
  client.emit('typingStarted', { identity: 'lena', conversation: { uniqueName: 'c1' } });
  client.emit('connectionStateChanged', 'connecting');
  client.emit('connectionStateChanged', 'connected');
  await client.listeners('tokenAboutToExpire')[0]();

  expect(listeners.onMessage.mock.calls).toEqual([['m1']]);
  expect(listeners.onTyping.mock.calls).toEqual([['c1', 'lena']]);
  expect(listeners.onReconnect).toHaveBeenCalledTimes(1);
  expect(client.updateToken).toHaveBeenCalledWith('second');
});
