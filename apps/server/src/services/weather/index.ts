import { defineService } from '../../core/context.ts';
import { aviationWeather } from './aviation-weather.ts';

export const weatherSource = defineService(({ settings }) =>
  settings.DEMO || settings.OFFLINE ? null : aviationWeather(settings.WEATHER_URL),
);
