/** Passes the chunks on, and throws as soon as they are more than `maxBytes`. */
export async function* upTo(maxBytes: number, chunks: AsyncIterable<Uint8Array>, tooLarge: () => Error) {
  let received = 0;
  for await (const chunk of chunks) {
    received += chunk.length;
    if (received > maxBytes) throw tooLarge();
    yield chunk;
  }
}
