import { defineService } from '../../core/context.ts';
import { aviationWeather } from './aviation-weather.ts';
import { metNorway } from './met-norway.ts';

export const weatherSource = defineService(({ settings }) =>
  settings.DEMO || settings.OFFLINE ? null : aviationWeather(settings.WEATHER_URL),
);

export const outlookSource = defineService(({ settings }) =>
  settings.DEMO || settings.OFFLINE ? null : metNorway(settings),
);
