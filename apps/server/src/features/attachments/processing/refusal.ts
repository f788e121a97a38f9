import type { AttachmentFailure } from '@spotter/domain/attachments/attachment';

/** The file itself is at fault, so another try would not help. */
export class FileRefusal extends Error {
  readonly failure: AttachmentFailure;

  constructor(failure: AttachmentFailure, cause?: unknown) {
    super(`The file was refused: ${failure}`, { cause });
    this.failure = failure;
  }
}

/** How a child process says that it could not read the file. Node's own failures end with 1. */
export const UNREADABLE_EXIT_CODE = 65;
