import { VendorRefusal } from '../fetch-json.ts';

/** For an operator. `fetch` hides the reason for a failed connection in `cause`. */
export function describeFailure(error: unknown): string {
  if (error instanceof VendorRefusal) return `${error.message} ${error.reason()}`;
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error ? `${error.message}: ${error.cause.message}` : error.message;
}
