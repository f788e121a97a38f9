import { z } from 'zod';

const GIGABYTE = 2 ** 30;
const MAX_GIGABYTES = 100_000;

export const quotaBytes = z
  .int()
  .min(0)
  .max(MAX_GIGABYTES * GIGABYTE);

/** Gigabytes as they are typed, to bytes. Three decimals are refused, since "1.000" may mean a thousand. */
export const typedQuota = z
  .string()
  .trim()
  .regex(/^\d{1,5}([.,]\d{1,2})?$/)
  .transform((text) => Math.round(Number(text.replace(',', '.')) * GIGABYTE));

export const typedGigabytes = (bytes: number) => String(Number((bytes / GIGABYTE).toFixed(2)));
