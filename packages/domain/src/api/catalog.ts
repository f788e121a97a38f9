import { accountEndpoints } from '../account/endpoints.ts';
import { attachmentEndpoints } from '../attachments/endpoints.ts';
import { postEndpoints } from '../posts/endpoints.ts';
import { feedEndpoints } from '../feed/endpoints.ts';

export const endpoints = {
  ...accountEndpoints,
  ...attachmentEndpoints,
  ...postEndpoints,
  ...feedEndpoints,
};
