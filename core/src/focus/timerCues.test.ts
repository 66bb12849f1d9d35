import { expect, it } from 'vitest';
import { getNextTimerCue } from '.';

const SESSION = {
  startedAt: '2027-01-11T10:00:00.000Z',
  plannedSec: 1500,
  pausedAt: null,
  pausedSec: 0,
};

function parseTime(time) {
  return Date.parse(`2027-01-11T${time}Z`);
}

it.each([
  ['10:10', 0, { kind: 'end', timeMs: parseTime('10:25') }],
  ['10:25', 0, null],
  ['10:25', 5, { kind: 'chime', timeMs: parseTime('10:30') }],
  ['10:41', 5, { kind: 'chime', timeMs: parseTime('10:45') }],
  ['12:21', 5, null],
])('at %s with a chime interval of %i minutes, the next cue is %o', (time, chimeMin, expected) => {
  expect(getNextTimerCue(SESSION, chimeMin, parseTime(time))).toEqual(expected);
});

it('has no cue while paused', () => {
  const session = { ...SESSION, pausedAt: '2027-01-11T10:05:00.000Z' };
  expect(getNextTimerCue(session, 5, parseTime('10:10'))).toBeNull();
});
