import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { canonicalForm } from './gcs-signing.ts';

const EMAIL = 'test-iam-credentials@dummy-project-id.iam.gserviceaccount.com';
const { signingV4Tests } = JSON.parse(
  readFileSync('../shared/api-specs/gcs-v4-signing-vectors.json', 'utf8'),
);

// Which host a client library picks from its options is no part of signing, so it is taken from the case.
test.each(signingV4Tests)('V4 signing: $description', (vector) => {
  const { bucket, object, urlStyle, expectedUrl } = vector;
  const { request, stringToSign, url } = canonicalForm(EMAIL, {
    method: vector.method,
    origin: expectedUrl.match(/^\w+:\/\/[^/]+/)[0],
    path: ['', !urlStyle && bucket, object].filter((part) => typeof part === 'string').join('/'),
    query: vector.queryParameters,
    headers: vector.headers,
    at: new Date(vector.timestamp),
    seconds: vector.expiration,
  });
  // One case gives a canonical request whose hash is not the one in its own string to sign.
  if (vector.expectedStringToSign.endsWith(hash('sha256', vector.expectedCanonicalRequest))) {
    expect(request).toBe(vector.expectedCanonicalRequest);
  }
  expect(stringToSign).toBe(vector.expectedStringToSign);
  expect(url).toBe(expectedUrl.replace(/&X-Goog-Signature=.*/, ''));
});
