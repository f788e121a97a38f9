import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { identityOf, type Pass, type Subject } from '@spotter/domain/fence/passes';
import { ageOf, type NearbyAircraft } from '@spotter/domain/fence/sky';
import { whyTexts } from '@spotter/domain/sightings/why-text';
import { dotted } from '@spotter/domain/text/dotted';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import { isSimulated } from '@/features/sightings';
import { useFormat } from '@/platform/language/format';
import { useLanguage } from '@/platform/language/texts';
import type { Scene } from './scene';
import { useTexts } from './texts';

const MOST_MINUTES = 99;
const SOURCES = { receiver: 'receiver', demo: 'demo', 'adsb.lol': 'adsbLol' } as const;

export const isOverdue = ({ time }: Pass, now: number) => time < now - MINUTE_MS;

export function useWords({ fence, now }: Scene) {
  const t = useTexts();
  const format = useFormat();
  const language = useLanguage();

  function ago(seenAt: string) {
    const age = ageOf({ seenAt }, now);
    return age < MINUTE_MS
      ? t('secondsAgo', { count: Math.floor(age / 1000) })
      : format.relative(seenAt, now);
  }
  const heardBy = ({ source, seenAt }: NearbyAircraft) => dotted(t(SOURCES[source]), ago(seenAt));
  const timetable = (source?: string) =>
    dotted(
      t(isSimulated(source) ? 'demoTimetable' : 'timetable'),
      fence.timetableAt && ago(fence.timetableAt),
    );

  return {
    /** Where its time comes from, and how old that is. */
    source({ aircraft, flight }: Subject) {
      if (aircraft) return heardBy(aircraft);
      if (flight?.position) return dotted(t('position'), ago(flight.position.at));
      return flight?.inferred ? t('estimate') : timetable(flight?.source);
    },
    name(subject: Subject) {
      const { registration, flightNo, callsign } = identityOf(subject, fence);
      return registration ?? flightNo ?? callsign ?? t('unknown');
    },
    route(subject: Subject) {
      const { flight, aircraft } = subject;
      const { farAirport } = identityOf(subject, fence);
      const place = format.city(flight?.farAirportName ?? regionalAirport(farAirport)?.city) || farAirport;
      const direction = flight?.direction ?? aircraft?.movement?.direction;
      return place && t(direction === 'arr' ? 'from' : 'to', { place });
    },
    runway({ runway, direction }: Pass) {
      const names = fence.runways[direction].join('/');
      return runway ? t('runway', { names: runway }) : names && t('likelyRunway', { names });
    },
    why: (subject: Subject) =>
      whyTexts({ ...identityOf(subject, fence), expectedAt: new Date(now).toISOString() }, language),
    countdown(pass: Pass): { figure: string; unit?: string } {
      const minutes = Math.round((pass.time - now) / MINUTE_MS);
      if (pass.isOver) return { figure: t('over') };
      if (minutes < 1) return { figure: t(isOverdue(pass, now) ? 'due' : 'now') };
      if (minutes <= MOST_MINUTES) return { figure: String(minutes), unit: t('minutes') };
      const unit = format.otherDay(pass.time, now, AIRPORT_ZONE) ?? t('oClock');
      return { figure: format.time(pass.time, AIRPORT_ZONE), unit };
    },
  };
}
