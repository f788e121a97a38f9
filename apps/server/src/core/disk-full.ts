/** Node names the cause by a code. ffmpeg and PostgreSQL pass on the system's words. */
export const isDiskFull = (error: unknown) =>
  error instanceof Error &&
  /ENOSPC|EDQUOT|No space left|quota exceeded/i.test(
    `${(error as NodeJS.ErrnoException).code} ${error.message}`,
  );
