import { daysAfter } from '@spotter/domain/time/days-after';
import { makeFriends } from '../friends.ts';
import { uploadAttachment } from '../media.ts';
import type { Use } from './scene.ts';

export const account: Use = async ({ server, member, friend, stranger, photo, write, secret }) => {
  const avatarId = await uploadAttachment(member, 'avatar', { content: photo });
  await member.api('PATCH /me', { body: { bio: write('bio'), avatarId, homeAirport: 'FRA' } });
  await member.api('PUT /onboarding/skip');
  await makeFriends(member, friend);
  await member.api('PUT /me/sharing', { body: { lat: secret(50.123457), lng: 8.6, minutes: 60 } });
  await member.api('PUT /blocks/:id', { params: stranger });
  await server.db
    .insertInto('storageQuotas')
    .values({ memberId: member.id, bytes: 2 ** 30 })
    .execute();
  secret(member.email);
};

export const notifications: Use = async ({ member, secret }) => {
  const body = { muted: [], nightMode: true, nightStart: '00:01', nightEnd: '00:00' };
  await member.api('PUT /notifications/settings', { body }, { changeId: 'night' });
  await member.api('POST /push/devices', {
    body: { kind: 'expo', address: secret('ExponentPushToken[ozelot]') },
  });
};

export const billing: Use = async ({ server, member }) => {
  const until = daysAfter(server.clock.now(), 30).toISOString();
  await member.api('PUT /admin/members/:id/premium', { params: member, body: { until } });
};

export const moderation: Use = async ({ member, friend, write }) => {
  const report = { targetType: 'profile', reason: 'spam' } as const;
  await member.api('POST /reports', { body: { ...report, targetId: friend.id, note: write('report') } });
  await friend.api('POST /reports', { body: { ...report, targetId: member.id } });
  const { items } = await member.api('GET /admin/cases');
  const params = { id: items.find(({ authorId }) => authorId === member.id)?.id ?? '' };
  await member.api('PUT /admin/cases/:id/decision', {
    params,
    body: { decision: 'cleared', reason: write('reason') },
  });
};
