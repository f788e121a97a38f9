import type { ApiClient } from '@spotter/domain/api/client';

interface Caller {
  id: string;
  api: ApiClient;
}

export async function makeFriends(one: Caller, other: Caller) {
  await one.api('PUT /friends/:id', { params: { id: other.id } });
  await other.api('PUT /friends/:id', { params: { id: one.id } });
}
