import { defineService } from '../../core/context.ts';
import { discord } from './discord.ts';
import { telegram } from './telegram.ts';

/** No setting names their hosts, so a token can go nowhere else. */
export const messengers = defineService(({ settings }) =>
  settings.DEMO || settings.OFFLINE ? null : { telegram: telegram(), discord: discord() },
);
