const IN_LINK =
  /^(?:https?:\/\/)?(?:[\w-]+\.)?(?:youtu\.be\/|youtube(?:-nocookie)?\.com\/(?:watch\?(?:[^#]*&)?v=|live\/|embed\/))/;

/** From the id itself, or from any of YouTube's links to the video. */
export const readVideoId = (text: string) =>
  /^[\w-]{11}(?=$|[?&#/])/.exec(text.trim().replace(IN_LINK, ''))?.[0];

export const watchUrl = (videoId: string) => `https://www.youtube.com/watch?v=${videoId}`;
export const embedUrl = (videoId: string) =>
  `https://www.youtube-nocookie.com/embed/${videoId}?autoplay=1&playsinline=1`;
