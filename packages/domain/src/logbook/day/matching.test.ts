import { expect, test } from 'vitest';
import { groupBursts } from './bursts.ts';
import { matchBursts } from './matching.ts';

const minutes = (count: number) => count * 60_000;
const flight = (minute: number, id = `at ${minute}`, direction: 'arr' | 'dep' = 'dep') => ({
  id,
  direction,
  at: minutes(minute),
});
const movements = [0, 2, 7, 9, 14, 30].map((minute) => flight(minute));
const firstOf = ({ suggestions }: ReturnType<typeof matchBursts>) =>
  suggestions.map((ranked) => ranked[0]?.id);

test('frames of one pass make one burst, in whatever order they were picked', () => {
  const bursts = groupBursts([95, 0, 1, 90, 18, 300].map((second) => ({ at: second * 1000 })));
  expect(bursts.map(({ frames }) => frames.map(({ at }) => at / 1000))).toEqual([
    [0, 1, 18],
    [90, 95],
    [300],
  ]);
});

test('one confirmation corrects a clock that is 7 minutes fast', () => {
  const bursts = [0, 2, 7, 14].map((minute) => ({ at: minutes(minute + 7) }));
  expect(firstOf(matchBursts(bursts, movements, new Map()))[0]).toBe('at 7');

  const corrected = matchBursts(bursts, movements, new Map([[0, movements[0]!]]));
  expect(corrected.correctionMs).toBe(-minutes(7));
  expect(firstOf(corrected)).toEqual([undefined, 'at 2', 'at 7', 'at 14']);
});

test('one wrong confirmation among three does not move the clock', () => {
  const bursts = [0, 2, 7, 9].map((minute) => ({ at: minutes(minute) }));
  const confirmed = new Map([0, 1, 5].map((movement, burst) => [burst, movements[movement]!]));
  expect(firstOf(matchBursts(bursts, movements, confirmed))[3]).toBe('at 9');
});

test('two bursts near one movement do not both get it first', () => {
  const close = [flight(0), flight(1)];
  expect(firstOf(matchBursts([{ at: 32_000 }, { at: 70_000 }], close, new Map()))).toEqual(['at 0', 'at 1']);
});

test('flights that share a scheduled time leave one by one, and a confirmed one is not offered again', () => {
  const board = [...['a', 'b', 'c', 'd'].map((id) => flight(0, id)), flight(5), flight(10)];
  const bursts = [0, 1.5, 3, 4.5, 6, 10].map((minute) => ({ at: minutes(minute) }));
  const confirmed = new Map([2, 0, 3].map((movement, burst) => [burst, board[movement]!]));
  expect(firstOf(matchBursts(bursts, board, confirmed)).slice(3)).toEqual(['b', 'at 5', 'at 10']);
});

test.each(['arr', 'dep'] as const)('whoever has confirmed an "%s" is offered those first', (direction) => {
  const board = [flight(0, 'first', direction), flight(3, 'arr', 'arr'), flight(3, 'dep', 'dep')];
  const bursts = [{ at: 0 }, { at: minutes(3) }];
  expect(firstOf(matchBursts(bursts, board, new Map([[0, board[0]!]])))[1]).toBe(direction);
});

test('a burst far from every movement gets no suggestion', () => {
  expect(matchBursts([{ at: minutes(120) }], movements, new Map()).suggestions).toEqual([[]]);
});
