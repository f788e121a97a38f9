import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createMember } from '../../testing/members.ts';
import { startTestServer } from '../../testing/server.ts';
import { tokenVerifier } from './token.ts';

const server = await startTestServer();
afterAll(server.stop);

test('a token that was accepted a moment ago is refused once it has expired', async () => {
  const { id, token } = await createMember(server.context);
  const verify = tokenVerifier.create(server.context);
  const expiresAt = Number((await tokenVerifier.create(server.context)(token)).exp) * 1000;
  vi.useFakeTimers({ toFake: ['Date'], now: expiresAt - 1000 });
  onTestFinished(() => void vi.useRealTimers());
  expect(await verify(token)).toMatchObject({ sub: id });
  vi.setSystemTime(expiresAt);
  await expect(verify(token)).rejects.toMatchObject({ code: 'unauthorized' });
});
