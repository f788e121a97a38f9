import { createContext } from '../../apps/server/src/core/context.ts';
import { startWorker } from '../../apps/server/src/core/queue/worker.ts';
import { previewSettings } from '../../apps/server/src/embedded/community.ts';
import { migrate } from '../../apps/server/src/embedded/database/migrate.ts';
import { startThrowawayPostgres } from '../../apps/server/src/embedded/database/postgres.ts';
import { jobs } from '../../apps/server/src/jobs.ts';

/** Prepares the database that each test copies, with the job queues already made. */
export default async function startTemplateDatabase() {
  const postgres = await startThrowawayPostgres();
  await migrate(postgres.url);
  const context = createContext(previewSettings({ DATABASE_URL: postgres.url }));
  const idleJobs = jobs.map((job) => ({ ...job, run: async () => {} }));
  await context.db.transaction().execute(async (tx) => {
    // Keeps what the migrations queued for the tests' own workers.
    await tx.selectFrom('private.jobRequests').select('id').forUpdate().execute();
    await (await startWorker(context, idleJobs, { schedules: false })).stop();
  });
  await context.db.destroy();
  process.env.TEMPLATE_DATABASE_URL = postgres.url;
  return postgres.stop;
}
