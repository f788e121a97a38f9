import type { Db } from '../../core/database/connect.ts';
import { notify } from '../notifications/index.ts';

type Notice = Omit<Parameters<typeof notify>[1], 'to' | 'category'>;

/** Nobody watches a small community's queues, so what waits in them is announced. */
export async function tellStaff(db: Db, notice: Notice, except?: string | null) {
  const staff = await db.selectFrom('profiles').select('id').where('role', '!=', 'user').execute();
  const to = staff.map(({ id }) => id).filter((id) => id !== except);
  await notify(db, { ...notice, to, category: 'moderation' });
}

/** For what only an operator can mend. */
export async function tellAdmins(db: Db, notice: Notice) {
  const admins = await db.selectFrom('profiles').select('id').where('role', '=', 'admin').execute();
  await notify(db, { ...notice, to: admins.map(({ id }) => id), category: 'moderation' });
}
