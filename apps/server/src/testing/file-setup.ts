import { afterAll, afterEach } from 'vitest';
import { expectNoOutsideCalls } from './outside-calls.ts';

afterEach(expectNoOutsideCalls);
afterAll(expectNoOutsideCalls);
