import { z } from 'zod';
import { ApiError } from '../api/errors.ts';

const gif = z
  .object({
    id: z.string(),
    title: z.string(),
    images: z.object({
      fixed_width: z.object({ url: z.url(), width: z.coerce.number(), height: z.coerce.number() }),
    }),
  })
  .transform(({ id, title, images: { fixed_width: image } }) => ({
    id,
    title,
    url: image.url,
    aspectRatio: image.width / image.height,
  }));

export type Gif = z.infer<typeof gif>;

const TIMEOUT_MS = 10_000;

/** GIPHY's terms want its API called from the member's device, and only a GIF's id stored. */
export function giphy(key: string, baseUrl = 'https://api.giphy.com') {
  async function get<Data>(path: string, query: Record<string, string>, data: z.ZodType<Data>) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      const url = `${baseUrl}/v1/gifs/${path}?${new URLSearchParams({ api_key: key, rating: 'pg', ...query })}`;
      const response = await fetch(url, { signal: controller.signal });
      if (!response.ok) throw new Error(`status ${response.status}`);
      return z.object({ data }).parse(await response.json()).data as Data;
    } catch (error) {
      throw new ApiError('unavailable', `GIPHY did not answer: ${(error as Error).message}`);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    search: (q: string, lang: string) =>
      get(q ? 'search' : 'trending', { limit: '24', ...(q && { q, lang }) }, z.array(gif)),
    byId: (id: string) => get(encodeURIComponent(id), {}, gif),
  };
}
