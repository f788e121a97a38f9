import { createHash, randomBytes } from 'node:crypto';
import type { Db } from '../../core/database/connect.ts';

export const digestOf = (token: string) => createHash('sha256').update(token).digest('hex');

export async function renewToken(db: Db, receiverId: string) {
  const token = `rcv_${randomBytes(24).toString('hex')}`;
  const digest = digestOf(token);
  await db
    .insertInto('private.receiverTokens')
    .values({ receiverId, digest })
    .onConflict((known) => known.column('receiverId').doUpdateSet({ digest }))
    .execute();
  return { token };
}
