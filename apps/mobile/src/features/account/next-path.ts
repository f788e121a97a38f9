/** `next` comes from a link that anyone can write, so it may only name a route of this app. */
export const safePath = (next: unknown) =>
  typeof next === 'string' && /^\/(?![/\\])\S*$/.test(next) ? next : undefined;
