export const MAX_FRAMES = 20;
export const ERROR_NAME = /^\w{1,60}$/;
/** Plain words. They end where a message begins to quote, count or name an address. */
export const WORDS = /^(?:[A-Za-z]{1,30}(?:[ .]|$)){0,14}/;
/** A function, and a place in one of the app's own files. */
export const FRAME = /^[\w$.<>?]{1,80} [\w.[\]+-]{1,120}:\d+:\d+$/;

/** The engine words these itself. Any other message may hold what a member wrote. */
const ENGINE_ERRORS = ['TypeError', 'ReferenceError', 'RangeError'];

function frameOf(line: string) {
  const name = /^\s*(?:at )?(?:async |new )?([\w$.<>]+)(?: \(|@)/.exec(line)?.[1] ?? '?';
  return `${name} ${/[\w.[\]+-]{1,120}:\d+:\d+(?=\)?$)/.exec(line.slice(-200))?.[0]}`;
}

/** What can be told of an error without telling anything of the member. */
export function describeError(error: unknown) {
  const { name, message, stack = '' } = error instanceof Error ? error : { name: 'NotAnError', message: '' };
  return {
    name: ERROR_NAME.test(name) ? name : 'Error',
    message: (ENGINE_ERRORS.includes(name) && WORDS.exec(message)?.[0].trim()) || '',
    frames: stack
      .replace(message, '')
      .split('\n')
      .map(frameOf)
      .filter((frame) => FRAME.test(frame))
      .slice(0, MAX_FRAMES),
  };
}
