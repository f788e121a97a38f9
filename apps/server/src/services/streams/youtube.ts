import type { Stream } from '@spotter/domain/streams/endpoints';
import { z } from 'zod';
import { fetchJson } from '../fetch-json.ts';

export type ReportedStream = Pick<Stream, 'videoId' | 'title' | 'state' | 'embeddable'> & {
  startsAt?: string;
};

/** The most that one call takes, for one unit of quota. */
export const VIDEOS_PER_CALL = 50;

const time = z.iso.datetime({ offset: true }).optional();
const video = z.object({
  id: z.string(),
  snippet: z.object({ title: z.string() }),
  status: z.object({ embeddable: z.boolean() }),
  liveStreamingDetails: z
    .object({ scheduledStartTime: time, actualStartTime: time, actualEndTime: time })
    .optional(),
});
const channel = z.object({
  contentDetails: z.object({ relatedPlaylists: z.object({ uploads: z.string() }) }),
});
const playlistItem = z.object({ contentDetails: z.object({ videoId: z.string() }) });

function toStream({
  id,
  snippet,
  status,
  liveStreamingDetails: times,
}: z.infer<typeof video>): ReportedStream[] {
  if (!times) return [];
  const state = times.actualEndTime ? 'ended' : times.actualStartTime ? 'live' : 'scheduled';
  const startsAt = times.actualStartTime ?? times.scheduledStartTime;
  return [{ videoId: id, title: snippet.title, state, startsAt, embeddable: status.embeddable }];
}

export function youTube(baseUrl: string, key: string, channelId?: string) {
  async function list<Item>(resource: string, query: Record<string, string>, item: z.ZodType<Item>) {
    const url = `${baseUrl}/youtube/v3/${resource}?${new URLSearchParams({ ...query, key })}`;
    // `kind` tells an empty list from an answer that is no list at all.
    const answer = await fetchJson(url, z.object({ kind: z.string(), items: z.array(item).default([]) }));
    return answer.items;
  }

  let uploads: string | undefined;
  return {
    /** Private and deleted videos are left out, as are those that are no streams. */
    async streams(videoIds: string[]) {
      if (videoIds.length === 0) return [];
      const query = { part: 'snippet,liveStreamingDetails,status', id: videoIds.join() };
      return (await list('videos', query, video)).flatMap(toStream);
    },
    async latestVideoIds() {
      if (!channelId) return [];
      uploads ??= (await list('channels', { part: 'contentDetails', id: channelId }, channel))[0]
        ?.contentDetails.relatedPlaylists.uploads;
      if (!uploads) throw new Error('YouTube does not know YOUTUBE_CHANNEL_ID.');
      const query = { part: 'contentDetails', playlistId: uploads, maxResults: String(VIDEOS_PER_CALL) };
      return (await list('playlistItems', query, playlistItem)).map(
        ({ contentDetails }) => contentDetails.videoId,
      );
    },
  };
}
