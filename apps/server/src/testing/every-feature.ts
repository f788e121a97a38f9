import { expect } from 'vitest';
import { plainImage, uploadAttachment } from './media.ts';
import { makeFriends, type TestMember, type TestServer } from './server.ts';

/** Uses every feature once as `member`, an admin. `words` are the texts that they wrote. */
export async function fillEveryFeature(server: TestServer, member: TestMember) {
  const [friend, stranger] = await Promise.all([server.member(), server.member()]);
  const words: string[] = [];
  const write = (text: string) => words[words.push(`Ozelot ${text}`) - 1] as string;
  const photo = await plainImage(90, 60).jpeg().toBuffer();

  const avatarId = await uploadAttachment(member, 'avatar', { content: photo });
  await member.api('PATCH /me', { body: { bio: write('bio'), avatarId, homeAirport: 'FRA' } });
  await makeFriends(member, friend);
  const note = write('report');
  await member.api('POST /reports', {
    body: { targetType: 'profile', targetId: stranger.id, reason: 'spam', note },
  });
  await member.api('PUT /blocks/:id', { params: { id: stranger.id } });
  await server.runJobs();

  async function othersStillWork() {
    expect(await friend.api('GET /friends')).toEqual([]);
  }

  return { words, photo, othersStillWork };
}
