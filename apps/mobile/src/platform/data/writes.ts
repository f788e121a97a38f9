import type { QueuedKey } from '@spotter/domain/api/changes';
import type { ApiKey, ApiRequest, ApiResponse } from '@spotter/domain/api/client';
import { useMutation } from '@tanstack/react-query';
import { toast } from '../device/toast';
import { api } from '../server/api';
import { confirm, type Call } from './changes';

type Variables<Key extends ApiKey> =
  object extends ApiRequest<Key> ? ApiRequest<Key> | void : ApiRequest<Key>;
type Request<Key extends ApiKey> =
  object extends ApiRequest<Key> ? [request?: ApiRequest<Key>] : [request: ApiRequest<Key>];
type DirectKey = Exclude<ApiKey, QueuedKey>;

/** Sends a write now, and brings the answers up to date as its endpoint declares. See also `queueWrite`. */
export async function write<Key extends DirectKey>(key: Key, ...[request = {} as never]: Request<Key>) {
  const made = { call: { key, request } as Call, createdAt: Date.now() };
  const answer = await (api as (key: Key, request: unknown) => Promise<ApiResponse<Key>>)(key, request);
  void confirm(made, answer);
  return answer;
}

type RecordPath<Key = DirectKey> = Key extends `PATCH ${infer Path}`
  ? `PUT ${Path}` extends DirectKey
    ? Path
    : never
  : never;
type Body<Key> = ApiRequest<Key & ApiKey> extends { body?: infer Fields } ? Fields : never;

/** A form's `onSubmit` for a record: a new one is sent whole, and of a stored one only what has changed. */
export const saveRecord =
  <Path extends RecordPath>(path: Path, id: string, isStored: boolean) =>
  (values: Body<`PUT ${Path}`>, changed: Body<`PATCH ${Path}`>): Promise<unknown> => {
    const request = { params: { id }, body: isStored ? changed : values };
    return write(`${isStored ? 'PATCH' : 'PUT'} ${path}` as DirectKey, request);
  };

interface MutationOptions<Key extends ApiKey> {
  onSuccess?: (response: ApiResponse<Key>, request: Variables<Key>) => unknown;
  /** A toast, unless given. False leaves the error to a form, which shows it in place. */
  onError?: ((error: Error) => unknown) | false;
}

/** `write`, for a button that shows its progress. */
export function useApiMutation<Key extends DirectKey>(key: Key, options: MutationOptions<Key> = {}) {
  const { onSuccess, onError = toast.error } = options;
  return useMutation({
    mutationFn: (request: Variables<Key>) => write(key, ...([request] as Request<Key>)),
    onSuccess: (response, request) => void onSuccess?.(response, request),
    onError: (error) => onError && onError(error),
  });
}
