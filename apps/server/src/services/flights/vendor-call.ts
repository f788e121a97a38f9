const TIMEOUT_MS = 20_000;

export class VendorRefusal extends Error {
  readonly status: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(response: Response, body: string) {
    super(`Answered ${response.status}: ${body.trim().slice(0, 200)}`);
    this.status = response.status;
    this.retryAfterSeconds = Number(response.headers.get('retry-after')) || undefined;
  }
}

export async function callVendor(url: string, headers: Record<string, string> = {}, timeoutMs = TIMEOUT_MS) {
  const response = await fetch(url, { headers, signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok) throw new VendorRefusal(response, await response.text());
  return response;
}

/** `fetch` hides the reason for a failed connection in `cause`. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const text = error.cause instanceof Error ? `${error.message}: ${error.cause.message}` : error.message;
  return text.replaceAll('\0', '').slice(0, 300);
}
