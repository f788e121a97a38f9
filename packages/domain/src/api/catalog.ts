import { accountEndpoints } from '../account/endpoints.ts';

export const endpoints = {
  ...accountEndpoints,
};
