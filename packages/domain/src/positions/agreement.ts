import { canClimb } from './clean-fix.ts';
import { isWithinReach, minutesBetween, type Fix, type Report } from './report.ts';

/** What one receiver heard at about one time. */
export interface Hearing {
  /** All receivers of one member speak with one voice. Null for the operator's feed, which is believed. */
  voice: string | null;
  /** Whether it lists all that it hears, so that an aircraft's absence says something. */
  listsAll: boolean;
  reports: Report[];
}

interface Claim {
  voice: string | null;
  report: Report;
}

/** Higher than any of the region's airfields. */
const ALOFT_FEET = 7000;
const CELLS_PER_DEGREE = 2;
/** One receiver can miss an aircraft. Two that both hear a lower one nearby do not. */
const VOICES_TO_DENY = 2;
/** Near the ground, a hill or a hangar hides one aircraft and not the next. */
const DENIABLE_MARGIN_FEET = 1000;

const clash = (a: string | null, b: string | null) => a !== null && b !== null && a !== b;
const feetOf = ({ altitudeFeet, onGround }: Fix) => (onGround ? 0 : altitudeFeet);
const cellOf = ({ lat, lng }: Fix) =>
  Math.floor(lat * CELLS_PER_DEGREE) * 1000 + Math.floor(lng * CELLS_PER_DEGREE);

function agree(a: Report, b: Report) {
  const climbed =
    a.fix.altitudeFeet !== null && b.fix.altitudeFeet !== null ? a.fix.altitudeFeet - b.fix.altitudeFeet : 0;
  const isAloft = ({ fix }: Report) => (fix.altitudeFeet ?? 0) > ALOFT_FEET;
  return (
    isWithinReach(a.fix, b.fix) &&
    canClimb(0, climbed, minutesBetween(a.fix, b.fix)) &&
    !(a.fix.onGround && isAloft(b)) &&
    !(b.fix.onGround && isAloft(a)) &&
    !clash(a.callsign, b.callsign) &&
    !clash(a.registration, b.registration)
  );
}

/** For each patch of sky, the lowest that each voice hears there. */
function reachOf(hearings: Hearing[]) {
  const cells = new Map<number, Map<string | null, number>>();
  for (const { voice, reports } of hearings.filter(({ listsAll }) => listsAll)) {
    for (const { fix } of reports) {
      const lowest = cells.get(cellOf(fix)) ?? new Map<string | null, number>();
      lowest.set(voice, Math.min(lowest.get(voice) ?? Infinity, feetOf(fix) ?? Infinity));
      cells.set(cellOf(fix), lowest);
    }
  }
  return cells;
}

/** The claims that most voices share. None if another story has as many. */
function majorityOf(claims: Claim[]) {
  const trusted = claims.find(({ voice }) => voice === null);
  const backersOf = ({ report }: Claim) => claims.filter((other) => agree(report, other.report));
  if (trusted) return backersOf(trusted);

  const voicesIn = (group: Claim[]) => new Set(group.map(({ voice }) => voice)).size;
  const first = backersOf(claims[0] as Claim);
  if (first.length === claims.length) return first;
  const [best = []] = claims.map(backersOf).sort((a, b) => voicesIn(b) - voicesIn(a));
  const others = claims.filter((claim) => !best.includes(claim));
  return others.some(
    (claim) => voicesIn(backersOf(claim).filter((each) => !best.includes(each))) >= voicesIn(best),
  )
    ? []
    : best;
}

/** The claim in the middle, so that nobody can drag an aircraft by a little each time. */
function middleOf(backers: Claim[]) {
  const spread = ({ report: { fix } }: Claim) =>
    backers.reduce(
      (sum, { report }) => sum + Math.abs(report.fix.lat - fix.lat) + Math.abs(report.fix.lng - fix.lng),
      0,
    );
  return backers.map((claim) => ({ claim, spread: spread(claim) })).sort((a, b) => a.spread - b.spread)[0]
    ?.claim;
}

/**
 * Of the members' reports, one for each aircraft that they agree on, and those that others contradict. A lone
 * receiver is believed only where no others listen.
 */
export function agreeOn(hearings: Hearing[]) {
  const reach = reachOf(hearings);
  const isDenied = ({ voice, report: { fix } }: Claim) => {
    const listeners = [...(reach.get(cellOf(fix)) ?? [])].filter(
      ([other, lowest]) => other !== voice && lowest + DENIABLE_MARGIN_FEET <= (feetOf(fix) ?? 0),
    );
    return listeners.length >= VOICES_TO_DENY || listeners.some(([other]) => other === null);
  };
  const claims = hearings.flatMap(({ voice, reports }) => reports.map((report) => ({ voice, report })));
  const agreed: Report[] = [];
  const doubted = new Set<Report>();

  for (const same of Map.groupBy(claims, ({ report }) => report.hex).values()) {
    const backers = majorityOf(same);
    const chosen = middleOf(backers.filter(({ voice }) => voice !== null));
    const isAlone = backers.every(({ voice }) => voice === chosen?.voice);
    const believed = chosen && !(isAlone && isDenied(chosen)) ? backers : [];
    for (const claim of same) if (!believed.includes(claim)) doubted.add(claim.report);
    const isPrivate = believed.some(({ report }) => report.isPrivate);
    if (chosen && believed.length > 0 && !isPrivate) agreed.push(chosen.report);
  }
  return { agreed, doubted };
}
