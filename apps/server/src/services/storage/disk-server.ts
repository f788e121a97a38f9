import { timingSafeEqual } from 'node:crypto';
import { ApiError } from '@spotter/domain/api/errors';
import { Hono, type Context as HonoContext } from 'hono';
import { cors } from 'hono/cors';
import type { Context } from '../../core/context.ts';
import { answerError } from '../../core/http/errors.ts';
import { upTo } from '../up-to.ts';
import { fileResponse } from './disk-file.ts';
import { tusServer } from './disk-tus.ts';
import { DISK_PATH, fileOf, pathFor, signatureOf, store, type Grant } from './disk.ts';
import { savedAs } from './storage.ts';

const tooLarge = (maxBytes: number) =>
  new ApiError('too_large', `The file is larger than ${maxBytes} bytes.`);

/** Answers the links that the disk storage signs. */
export function diskStorageServer(context: Context) {
  const { settings, clock, log } = context;
  const tus = tusServer(context);

  function grantOf(http: HonoContext, method: Grant['method']) {
    const { expires, maxBytes = 0, saveAs, signature = '' } = http.req.query();
    const key = http.req.path.slice(pathFor(method).length + 1);
    const grant = { method, key, expires: Number(expires), maxBytes: Number(maxBytes), saveAs };
    const [given, wanted] = [Buffer.from(signature), Buffer.from(signatureOf(settings, grant))];
    if (given.length !== wanted.length || !timingSafeEqual(given, wanted)) {
      throw new ApiError('forbidden', 'The link is not signed for this.');
    }
    if (grant.expires * 1000 <= clock.now().getTime())
      throw new ApiError('forbidden', 'The link has expired.');
    return grant;
  }

  return (
    new Hono()
      .basePath(DISK_PATH)
      .use(cors({ maxAge: 7200 }))
      .patch('/tus/*', (http) => tus(http.req.raw, grantOf(http, 'PATCH')))
      // Hono routes a HEAD as a GET.
      .get('/tus/*', (http, next) =>
        http.req.method === 'HEAD' ? tus(http.req.raw, grantOf(http, 'PATCH')) : next(),
      )
      .put('/*', async (http) => {
        const { key, maxBytes } = grantOf(http, 'PUT');
        if (Number(http.req.header('content-length')) > maxBytes) throw tooLarge(maxBytes);
        const { body } = http.req.raw;
        if (!body) throw new ApiError('invalid_input', 'The request holds no file.');
        try {
          await store(
            settings,
            key,
            upTo(maxBytes, body, () => tooLarge(maxBytes)),
            { replace: false },
          );
        } catch (error) {
          if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
          return http.json(new ApiError('conflict', 'This file is uploaded already.').toBody(), 412);
        }
        return http.body(null, 200);
      })
      .get('/*', async (http) => {
        const { key, saveAs } = grantOf(http, 'GET');
        const response = await fileResponse(fileOf(settings, key), http.req.raw);
        if (saveAs) response.headers.set('content-disposition', savedAs(saveAs));
        return response;
      })
      .onError(answerError(log))
  );
}
