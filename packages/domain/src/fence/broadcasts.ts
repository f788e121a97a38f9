import { defineBroadcast, type Topic } from '../api/broadcast.ts';
import type { Sky } from './sky.ts';

export const fenceTopic = (airport: string): Topic => `fence:${airport}`;

export const skyChanged = defineBroadcast<Sky>('fence.sky');
