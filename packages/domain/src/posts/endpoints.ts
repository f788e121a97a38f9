import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { airportCode, byId, id, pageOf, pageQuery, point, queryFlag, requiredText } from '../api/schemas.ts';
import { newPost, postChange, postFilter } from './input.ts';
import { MAX_COMMENT_LENGTH } from './limits.ts';
import { comment, post, postDetail, postPlace, postUpload } from './post.ts';

const likeState = z.object({ liked: z.boolean(), likeCount: z.number() });

export const commentInput = z.object({ postId: id, body: requiredText(MAX_COMMENT_LENGTH) });

export const postEndpoints = {
  'PUT /posts/:id': {
    summary: 'Start a post and get its upload URLs; repeat to renew them or to change an unfinished post',
    access: 'member',
    params: byId,
    body: newPost,
    response: postUpload,
    limit: { count: 300, seconds: 3600 },
  },
  'POST /posts/:id/finish': {
    summary: 'Process and publish a post; refused with `upload_incomplete` until all files are stored',
    access: 'member',
    params: byId,
    response: postUpload,
  },
  'GET /posts/:id/upload': {
    summary: 'How far an own post has come',
    access: 'member',
    params: byId,
    response: postUpload,
  },
  'POST /posts/place': {
    summary: 'What others would see of a point that is not shared: its airport and its spot',
    access: 'member',
    body: point,
    response: z.object({ airport: z.string().nullable(), place: postPlace.nullable() }),
  },
  'GET /posts': {
    summary: 'Published posts that match all filters, newest first',
    access: 'member',
    query: pageQuery.extend({ ...postFilter.shape, album: id.optional() }),
    response: pageOf(post),
  },
  'GET /airports/:airport/best-photos': {
    summary: "An airport's most liked photos of the last seven days",
    access: 'member',
    params: z.object({ airport: airportCode }),
    response: z.array(post),
  },
  'GET /posts/:id': { summary: 'A published post', access: 'member', params: byId, response: postDetail },
  'PATCH /posts/:id': {
    summary: 'Edit an own published post',
    access: 'member',
    params: byId,
    body: postChange,
    response: postDetail,
  },
  'DELETE /posts/:id': { summary: 'Delete an own post with its files', access: 'member', params: byId },
  'PUT /posts/:id/like': { summary: 'Like a post', access: 'member', params: byId, response: likeState },
  'DELETE /posts/:id/like': {
    summary: 'Take a like back',
    access: 'member',
    params: byId,
    response: likeState,
  },
  'GET /posts/:id/comments': {
    summary: "A post's comments, oldest first unless the newest are asked for",
    access: 'member',
    params: byId,
    query: pageQuery.extend({ newestFirst: queryFlag.default(false) }),
    response: pageOf(comment),
  },
  'PUT /comments/:id': {
    summary: 'Write or edit a comment',
    access: 'member',
    params: byId,
    body: commentInput,
    response: comment,
    limit: { count: 30, seconds: 60 },
  },
  'PATCH /comments/:id': {
    summary: 'Change the words of an own comment',
    access: 'member',
    params: byId,
    body: commentInput.pick({ body: true }),
    response: comment,
    limit: { count: 30, seconds: 60 },
  },
  'DELETE /comments/:id': {
    summary: 'Delete an own comment, or one below an own post',
    access: 'member',
    params: byId,
  },
} satisfies Endpoints;
