import { expect, test } from 'vitest';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

test("the week's best are an airport's most liked photos of the last seven days", async () => {
  await using server = await startTestServer();
  const [author, reader, ...fans] = await server.members(5);
  async function publish(airport, likes) {
    const id = await uploadPost(author, { airport });
    await server.runJobs();
    for (const fan of fans.slice(0, likes)) await fan.api('PUT /posts/:id/like', { params: { id } });
    return id;
  }
  const best = async () =>
    (await reader.api('GET /airports/:airport/best-photos', { params: { airport: 'FRA' } })).map(
      ({ id }) => id,
    );

  const older = await publish('FRA', 3);
  server.clock.advance({ hours: 6 * 24 });
  const [twice, once] = [await publish('FRA', 2), await publish('FRA', 1)];
  await publish('FRA', 0);
  await publish('MUC', 3);
  expect(await best()).toEqual([older, twice, once]);
  server.clock.advance({ hours: 2 * 24 });
  expect(await best()).toEqual([twice, once]);
  await reader.api('PUT /blocks/:id', { params: { id: author.id } });
  expect(await best()).toEqual([]);
});
