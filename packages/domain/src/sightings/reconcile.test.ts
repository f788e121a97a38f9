import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { BoardRow, KnownMovement } from './movement.ts';
import { reconcile } from './reconcile.ts';

const at = (time: string) => `2027-02-06T${time}:00.000Z`;
const NOW = new Date(at('08:00'));

function row(
  time: string,
  flightNo: string | null,
  registration: string | null,
  rest: Partial<BoardRow> = {},
): BoardRow {
  return {
    airport: 'FRA',
    direction: 'arr',
    scheduledAt: at(time),
    estimatedAt: null,
    status: 'scheduled',
    flightNo,
    codeshares: [],
    callsign: null,
    registration,
    registrationKey: registration,
    typeIcao: null,
    typeFamily: null,
    typeName: null,
    airlineIcao: null,
    airlineName: null,
    farAirport: null,
    farAirportName: null,
    farAt: null,
    divertedFrom: null,
    inferred: false,
    certainty: 'confirmed',
    reason: null,
    position: null,
    source: 'test',
    role: null,
    ...rest,
  };
}

function apply(known: KnownMovement[], board: BoardRow[], now = NOW) {
  const { added, changed, merged } = reconcile(known, board, now);
  const nextId = Math.max(0, ...known.map(({ id }) => Number(id))) + 1;
  return [
    ...known
      .filter(({ id }) => !merged.some((each) => each.id === id))
      .map((movement) => changed.find(({ id }) => id === movement.id) ?? movement),
    ...added.map((movement, index) => ({ ...movement, id: String(nextId + index) })),
  ];
}

const after = (...boards: BoardRow[][]) =>
  boards.reduce<KnownMovement[]>((known, board) => apply(known, board), []);
const summary = (...boards: BoardRow[][]) =>
  after(...boards).map(
    (each) => `${each.id} ${each.scheduledAt.slice(11, 16)} ${each.flightNo} ${each.registration}`,
  );

describe('one board', () => {
  test('codeshares and repeats are one movement, and the first row wins', () => {
    const board = [
      row('13:30', 'LH401', 'X'),
      row('13:30', 'UA8841', 'X'),
      row('13:30', null, 'X'),
      row('13:30', 'UA8841', null),
    ];
    expect(after(board)).toMatchObject([{ flightNo: 'LH401', registration: 'X', codeshares: ['UA8841'] }]);
  });

  test("the operator's row wins wherever it stands", () => {
    const board = [
      row('13:30', 'UA8841', 'X', { airlineIcao: 'UAL', status: 'cancelled' }),
      row('13:30', 'LH401', 'X', { airlineIcao: 'DLH', role: 'operator' }),
    ];
    expect(after(board)).toMatchObject([{ flightNo: 'LH401', airlineIcao: 'DLH', status: 'scheduled' }]);
  });

  test('a marked codeshare without a registration joins the operator of its leg', () => {
    const leg = { farAirport: 'YYZ' };
    const board = [
      row('13:30', 'AC9', null, { ...leg, role: 'codeshare' }),
      row('13:30', 'LH471', 'X', { ...leg, role: 'operator' }),
    ];
    expect(summary(board)).toEqual(['1 13:30 LH471 X']);
  });

  test('one number at two times, at two airports or in two directions is two movements', () => {
    const first = row('10:00', 'LH1', 'X');
    expect(
      after([first, row('13:00', 'LH1', 'X'), { ...first, airport: 'CGN' }, { ...first, direction: 'dep' }]),
    ).toHaveLength(4);
  });
});

describe('a later board', () => {
  test('a number that moves by up to twelve hours is the same movement', () => {
    expect(summary([row('10:00', 'LH1', 'X')], [row('22:00', 'LH1', 'Y')])).toEqual(['1 22:00 LH1 Y']);
    expect(summary([row('10:00', 'LH1', 'X')], [row('22:01', 'LH1', 'X')])).toHaveLength(2);
  });

  test('a second row with the number leaves the first where it is', () => {
    expect(summary([row('12:00', 'LH1', 'X')], [row('10:00', 'LH1', 'X'), row('12:00', 'LH1', 'Y')])).toEqual(
      ['1 12:00 LH1 Y', '2 10:00 LH1 X'],
    );
  });

  test('two retimed rows with one number follow their aircraft', () => {
    const before = [row('10:00', 'LH1', 'X'), row('13:00', 'LH1', 'Y')];
    expect(summary(before, [row('12:30', 'LH1', 'X'), row('15:30', 'LH1', 'Y')])).toEqual([
      '1 12:30 LH1 X',
      '2 15:30 LH1 Y',
    ]);
  });

  test('a flight that has landed is not moved to a later one with its number', () => {
    expect(after([row('07:00', 'LH1', 'X', { status: 'landed' })], [row('11:00', 'LH1', 'X')])).toHaveLength(
      2,
    );
  });

  test('registration and number can each come late', () => {
    const bare = row('10:00', null, null, { airlineIcao: 'DLH' });
    expect(summary([bare], [row('10:00', 'LH1', null)], [row('10:00', 'LH1', 'X')])).toEqual([
      '1 10:00 LH1 X',
    ]);
    expect(summary([bare], [row('10:00', null, 'X')], [row('10:00', 'LH1', 'X')])).toEqual(['1 10:00 LH1 X']);
  });

  test("another airline's bare row at the same time is another movement", () => {
    expect(
      after(
        [row('10:00', null, null, { airlineIcao: 'DLH' })],
        [row('10:00', null, null, { airlineIcao: 'SWR' })],
      ),
    ).toHaveLength(2);
  });

  test('a swap remembers the aircraft that was to come', () => {
    expect(
      after([row('10:00', 'LH1', 'X')], [row('10:00', 'LH1', null)], [row('10:00', 'LH1', 'Y')]),
    ).toMatchObject([{ id: '1', registration: 'Y', previousRegistration: 'X' }]);
  });

  test('after any number of swaps it is the first one that was planned, unless that is back', () => {
    const planned = (...aircraft: string[]) =>
      after(...aircraft.map((each) => [row('10:00', 'LH1', each)]))[0]?.previousRegistration;
    expect([planned('X', 'Y', 'Z'), planned('X', 'Y', 'X')]).toEqual(['X', null]);
  });

  test('two flights that trade aircraft keep their numbers', () => {
    const before = [row('10:00', 'LH1', 'X'), row('10:00', 'LH2', 'Y')];
    expect(summary(before, [row('10:00', 'LH2', 'X'), row('10:00', 'LH1', 'Y')])).toEqual([
      '1 10:00 LH1 Y',
      '2 10:00 LH2 X',
    ]);
  });

  test('codeshares stay one movement when their order changes or the registration goes blank', () => {
    const before = [row('10:00', 'LH1', 'X'), row('10:00', 'UA8', 'X')];
    for (const board of [
      [...before].reverse(),
      [row('10:00', 'UA8', null), row('10:00', 'LH1', null)],
      [row('10:00', 'UA8', null)],
    ]) {
      expect(summary(before, board)).toEqual(['1 10:00 LH1 X']);
    }
  });

  test('two movements that a late registration ties together become one', () => {
    const known = after([row('10:00', 'LH1', null), row('10:00', 'UA8', null)]);
    const { merged, added } = reconcile(known, [row('10:00', 'LH1', 'X'), row('10:00', 'UA8', 'X')], NOW);
    expect({ merged, added }).toEqual({ merged: [{ id: '2', into: '1' }], added: [] });
  });

  test('only a word from the source ends a cancellation', () => {
    const cancelled = [row('10:00', 'LH1', 'X', { status: 'cancelled' })];
    expect(after(cancelled, [], [row('10:00', 'LH1', 'X', { status: null })])).toMatchObject([
      { status: 'cancelled' },
    ]);
    expect(after(cancelled, [row('10:00', 'LH1', 'X')])).toMatchObject([{ status: 'scheduled' }]);
  });
});

describe('a position beside a timetable', () => {
  const position = { lat: 50, lng: 5, track: 90, altitudeFeet: 30000, at: at('08:00') };
  const live = row('09:20', null, 'X', {
    inferred: true,
    position,
    estimatedAt: at('09:20'),
    status: 'airborne',
    callsign: 'DLH4AB',
  });
  const listed = row('09:00', 'LH1', 'X');

  test('they are one movement, whichever comes first', () => {
    const expected = [
      { flightNo: 'LH1', scheduledAt: at('09:00'), estimatedAt: at('09:20'), inferred: false, position },
    ];
    expect(after([listed], [live], [listed])).toMatchObject(expected);
    expect(after([live], [listed])).toMatchObject(expected);
  });

  test('the callsign gives a listed flight its aircraft', () => {
    expect(summary([row('09:00', 'LH1', null, { callsign: 'DLH4AB' })], [live])).toEqual(['1 09:00 LH1 X']);
  });

  test('so does the leg, when the time fits', () => {
    const leg = { airlineIcao: 'DLH', farAirport: 'YYZ' };
    const [near, far] = [row('09:00', 'LH1', null, leg), row('11:00', 'LH3', null, leg)];
    expect(summary([near, far], [{ ...live, ...leg }])).toEqual(['1 09:00 LH1 X', '2 11:00 LH3 null']);
    expect(summary([{ ...live, ...leg }], [near, far])).toEqual(['1 09:00 LH1 X', '2 11:00 LH3 null']);
  });

  test('the timetable takes over again when the position is stale', () => {
    expect(apply(after([listed], [live]), [listed], new Date(at('08:45')))).toMatchObject([
      { estimatedAt: null, position: null },
    ]);
  });
});

describe('what is not confirmed', () => {
  const reason = { kind: 'returns', leftFor: 'LHR', leftAt: at('06:10') } as const;
  const guess = (time: string, flightNo: string | null, aircraft: string, rest: Partial<BoardRow> = {}) =>
    row(time, flightNo, aircraft, { inferred: true, certainty: 'likely', reason, ...rest });
  const position = { lat: 50, lng: 8, track: 90, altitudeFeet: 9000, at: at('08:00') };
  const descent = guess('10:10', null, 'X', { position, status: 'airborne', reason: { kind: 'descending' } });
  const forecast = guess('10:20', 'LH1', 'X');
  const takenBack = { ...forecast, status: 'cancelled' } as const;
  const [blank, named] = [row('10:00', 'LH1', null), row('10:00', 'LH1', 'Y')];

  test('a surer source replaces it in place, and stays', () => {
    const tip = guess('11:00', null, 'X', { certainty: 'tip', reason: { kind: 'tip', confirmations: 0 } });
    const rising = [tip, forecast, descent, row('10:00', 'LH1', 'X')];
    rising.forEach(({ certainty, reason }, index) => {
      const boards = rising.slice(0, index + 1).map((each) => [each]);
      expect(after(...boards, ...boards.toReversed())).toMatchObject([{ id: '1', certainty, reason }]);
    });
  });

  test("a forecast fills a blank registration and leaves the timetable's time, whichever comes first", () => {
    const filled = [{ registration: 'X', certainty: 'likely', reason, inferred: false, estimatedAt: null }];
    expect(after([blank], [forecast], [blank])).toMatchObject(filled);
    expect(after([forecast], [blank], [forecast])).toMatchObject(filled);
  });

  test('it never overrides a named aircraft, and was never the planned one', () => {
    const kept = [{ registration: 'Y', previousRegistration: null, certainty: 'confirmed', reason: null }];
    expect(after([named], [forecast])).toMatchObject(kept);
    expect(after([forecast], [named], [forecast])).toMatchObject(kept);
    expect(after([blank], [forecast], [named], [takenBack])).toMatchObject(kept);
  });

  test("it does not put an aircraft on another type's flight", () => {
    const [jumbo, narrow] = [
      { ...forecast, typeFamily: 'Boeing 747' },
      { ...blank, typeFamily: 'Airbus A320' },
    ];
    expect(after([narrow], [jumbo])).toMatchObject([{ registration: null }]);
    expect(after([jumbo], [narrow])).toMatchObject([{ registration: null, certainty: 'confirmed' }]);
  });

  test('taking it back withdraws only what it had said', () => {
    expect(after([takenBack])).toEqual([]);
    expect(after([forecast], [takenBack], [blank])).toMatchObject([
      { status: 'scheduled', registration: null },
    ]);
    expect(after([forecast], [takenBack])).toMatchObject([{ status: 'cancelled', certainty: 'likely' }]);
    expect(after([forecast], [descent], [takenBack])).toMatchObject([{ status: 'airborne' }]);
    expect(after([blank], [forecast], [takenBack])).toMatchObject([
      { status: 'scheduled', registration: null, certainty: 'confirmed' },
    ]);
  });

  test("the aircraft's next rotation is another movement", () => {
    expect(after([descent], [guess('13:30', null, 'X')])).toHaveLength(2);
  });

  test('a forecast with no number joins the flight once that names its aircraft', () => {
    expect(summary([blank], [guess('10:40', null, 'X')], [row('10:00', 'LH1', 'X')])).toEqual([
      '1 10:00 LH1 X',
    ]);
  });
});

describe('any boards', () => {
  const maybe = (...values: string[]) => fc.constantFrom(null, ...values);
  const anyRow = fc
    .tuple(
      fc.constantFrom('10:00', '10:30', '13:00', '17:00'),
      maybe('LH1', 'LH2', 'UA8'),
      maybe('X', 'Y', 'Z'),
    )
    .map((parts) => row(...parts));
  const anyBoard = fc.array(anyRow, { maxLength: 6 });
  const history = fc.array(anyBoard, { maxLength: 4 });
  const settings = { seed: 7, numRuns: 300 };

  test('a board read again adds nothing', async () => {
    await fc.assert(
      fc.property(history, anyBoard, (boards, board) => {
        expect(reconcile(after(...boards, board), board, NOW).added).toEqual([]);
      }),
      settings,
    );
  });

  test('a first board read again changes nothing', async () => {
    await fc.assert(
      fc.property(anyBoard, (board) => {
        expect(reconcile(after(board), board, NOW)).toEqual({ added: [], changed: [], merged: [] });
      }),
      settings,
    );
  });

  test('no board takes away a registration or a number', async () => {
    await fc.assert(
      fc.property(history, anyBoard, (boards, board) => {
        const known = after(...boards);
        for (const update of reconcile(known, board, NOW).changed) {
          const before = known.find(({ id }) => id === update.id);
          if (before?.registration) expect(update.registration).not.toBeNull();
          if (before?.flightNo) expect(update.flightNo).not.toBeNull();
        }
      }),
      settings,
    );
  });
});
