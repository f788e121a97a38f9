import { connectTwilio } from '@/platform/chat-carrier/twilio';
import { api } from '@/platform/server/api';
import { followCarrier } from './carrier';

jest.mock('@/platform/server/api', () => ({ api: jest.fn() }));
jest.mock('@/platform/chat-carrier/twilio', () => ({ connectTwilio: jest.fn(() => ({ close: jest.fn() })) }));
jest.useFakeTimers();

test('Twilio is connected after a server fault and after a lost client, until the member leaves', async () => {
  const aMinute = () => jest.advanceTimersByTimeAsync(60_000);
  api.mockRejectedValueOnce(new Error('Restarting')).mockResolvedValue({ twilio: { token: 'token' } });
  const stop = followCarrier();
  await aMinute();
  connectTwilio.mock.lastCall[1].onLost();
  await aMinute();
  stop();
  connectTwilio.mock.lastCall[1].onLost();
  await aMinute();
  expect(connectTwilio.mock.results.map(({ value }) => value.close.mock.calls.length)).toEqual([1, 1]);
});
