import { expect, test } from 'vitest';
import { evidenceOf } from '../../reading/picture/evidence.ts';
import { lettering } from '../../reading/picture/lettering.test-data.ts';
import { groupBursts } from './bursts.ts';
import { matchDay } from './matching.ts';

const minutes = (count: number) => count * 60_000;
const flight = (minute: number, registration: string, direction: 'arr' | 'dep' = 'dep') => ({
  id: `${registration} ${minute}`,
  registration,
  direction,
  at: minutes(minute),
});
const burst = (minute: number, confirmed?: string) => ({ at: minutes(minute), confirmed });
const picture = (minute: number, ...lines: string[]) => ({
  at: minutes(minute),
  evidence: evidenceOf(lettering(...lines)),
});

const BOARD = [
  flight(0, 'HB-JJM'),
  flight(2, 'HB-JOJ'),
  flight(7, 'HB-IHZ'),
  flight(9, 'HB-JLR'),
  flight(14, 'HB-JNA'),
];
const TIMETABLE = [0, 0, 5, 10, 10, 60, 65, 70, 405].map((minute, index) =>
  flight(minute, `D-AIZ${'ABCDEFGHI'[index]}`),
);
const match = (bursts, movements = BOARD, more = {}) =>
  matchDay({ bursts, movements, now: minutes(1000), ...more });
const firstOf = ({ matches }: ReturnType<typeof match>) =>
  matches.map(({ suggestions }) => suggestions[0]?.registration);

test('frames of one pass make one burst, in whatever order they were picked', () => {
  const bursts = groupBursts([95, 0, 1, 90, 18, 300].map((second) => ({ at: second * 1000 })));
  expect(bursts.map(({ frames }) => frames.map(({ at }) => at / 1000))).toEqual([
    [0, 1, 18],
    [90, 95],
    [300],
  ]);
});

test('one confirmation corrects a clock that is 7 minutes fast', () => {
  expect(firstOf(match([7, 9, 14, 21].map((minute) => burst(minute))))[0]).toBe('HB-IHZ');

  const corrected = match([burst(7, 'HB-JJM'), burst(9), burst(14), burst(21)]);
  expect(corrected.clock).toEqual({ correctionMs: -minutes(7), isChecked: true, doubt: null });
  expect(firstOf(corrected)).toEqual(['HB-JJM', 'HB-JOJ', 'HB-IHZ', 'HB-JNA']);
});

test('an aircraft that was parked and leaves hours later does not move the clock, and is on no flight', () => {
  for (const board of [[...BOARD, flight(406, 'D-AIZI')], TIMETABLE]) {
    const day = match([burst(1, 'D-AIZI'), burst(7)], board);
    expect(day.clock).toMatchObject({ correctionMs: 0, isChecked: false, doubt: { burst: 0 } });
    expect(day.movementOf('D-AIZI', burst(1))).toBeUndefined();
  }
});

test('nor does one that was taxiing while the other bursts fit', () => {
  expect(match([burst(0), burst(2), burst(4, 'HB-JNA'), burst(7), burst(9)]).clock.correctionMs).toBe(0);
});

test('a clock on winter time needs a second aircraft, or the word of the member', () => {
  const one = [burst(-60, 'HB-JJM'), burst(-58), burst(-53)];
  expect(match(one).clock).toMatchObject({ correctionMs: 0, doubt: { correctionMs: minutes(60) } });
  expect(firstOf(match(one, BOARD, { agreedMs: minutes(60) }))).toEqual(['HB-JJM', 'HB-JOJ', 'HB-IHZ']);
  expect(match([burst(-60, 'HB-JJM'), burst(-58, 'HB-JOJ')]).clock.correctionMs).toBe(minutes(60));
});

test('no correction puts photos into the future', () => {
  const early = [burst(-60, 'HB-JJM'), burst(-58, 'HB-JOJ'), burst(-53, 'HB-IHZ')];
  expect(match(early, BOARD, { now: minutes(-30) }).clock).toMatchObject({
    correctionMs: 0,
    doubt: { correctionMs: null },
  });
});

test("a timetable's delays are not the camera's fault, but whole hours are", () => {
  const late = [burst(19, 'D-AIZA'), burst(24, 'D-AIZB'), burst(27, 'D-AIZC'), burst(81)];
  expect(match(late, TIMETABLE).clock.correctionMs).toBe(0);
  expect(firstOf(match(late, TIMETABLE))[3]).toBe('D-AIZF');
  const abroad = late.map((each) => ({ ...each, at: each.at + minutes(360) }));
  expect(match(abroad, TIMETABLE).clock.correctionMs).toBe(-minutes(360));
});

test('one wrong confirmation among three does not move the clock', () => {
  expect(firstOf(match([burst(0, 'HB-JJM'), burst(2, 'HB-JOJ'), burst(7, 'HB-JNA'), burst(9)]))[3]).toBe(
    'HB-JLR',
  );
});

test('two bursts near one movement do not both get it first', () => {
  const close = [flight(1, 'HB-JJM'), flight(2, 'HB-JOJ')];
  expect(firstOf(match([{ at: 92_000 }, { at: 130_000 }], close))).toEqual(['HB-JJM', 'HB-JOJ']);
});

test.each(['arr', 'dep'] as const)('whoever has confirmed an "%s" is offered those first', (direction) => {
  const board = [flight(0, 'first', direction), flight(3, 'arr', 'arr'), flight(3, 'dep', 'dep')];
  expect(firstOf(match([burst(0, 'first'), burst(3)], board))[1]).toBe(direction);
});

test('a burst far from every movement gets no suggestion', () => {
  expect(match([burst(120)]).matches).toEqual([{ suggestions: [], isSure: false }]);
});

test('readings set the clock, the time mends a misreading, and neither time alone nor an unlisted aircraft is sure', () => {
  const day = match([picture(7, 'HB-JJM'), picture(9, 'H8-J0'), picture(14, 'swiss'), picture(18, 'N628TS')]);
  expect(day.clock.correctionMs).toBe(-minutes(7));
  expect(firstOf(day)).toEqual(['HB-JJM', 'HB-JOJ', 'HB-IHZ', 'N628TS']);
  expect(day.matches.map(({ isSure }) => isSure)).toEqual([true, true, false, false]);
});

test("a file's name is sure, unless the picture shows another aircraft", () => {
  const named = [
    { at: 0, named: 'HB-JJM' },
    { ...picture(2, 'HB-JOJ'), named: 'HB-JOK' },
  ];
  expect(match(named).matches).toMatchObject([
    { isSure: true },
    {
      isSure: false,
      suggestions: [{ source: 'name' }, { source: 'picture', registration: 'HB-JOJ' }, {}, {}, {}],
    },
  ]);
});
