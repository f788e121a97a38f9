import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { archivePhotos } from '../../../testing/archive.ts';
import { startTestServer } from '../../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

test('an archive takes its millionth photo and known ones again, but no batch that goes past it', async () => {
  const [lena, jonas] = [await server.member(), await server.member()];
  await server.db.transaction().execute(async (db) => {
    await sql`set local session_replication_role = replica`.execute(db);
    await sql`
      insert into log_photos (member_id, id, file_name, import_id)
      select ${lena.id}, lpad(to_hex(number), 32, '0')::uuid, 'old.jpg', ${lena.id} from generate_series(1, 999999) as number
    `.execute(db);
  });

  await expect(archivePhotos(lena, [{}, {}])).rejects.toMatchObject({ code: 'archive_full' });
  expect(await lena.api('GET /logbook/totals')).toMatchObject({ entries: 0 });
  const { photos, addedLines } = await archivePhotos(lena, [{}]);
  expect(addedLines).toBe(1);
  expect(await archivePhotos(lena, photos)).toMatchObject({ addedLines: 0 });
  expect(await archivePhotos(jonas, [{}, {}])).toMatchObject({ addedLines: 1 });
});
