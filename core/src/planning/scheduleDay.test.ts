import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../time';
import { getIntervalMin } from './intervals';
import { scheduleDay } from './scheduleDay';

const RUN_OPTIONS = { seed: 20270111, numRuns: 200 };

function buildInterval(startMin, endMin) {
  return { startMs: startMin * MINUTE_MS, endMs: endMin * MINUTE_MS };
}

function buildItem(taskId, durationMin, fields = {}) {
  return { taskId, durationMin, deadlineMs: null, priority: 0, order: 0, ...fields };
}

function buildRequest(fields) {
  return { window: buildInterval(0, 240), busyIntervals: [], nowMs: 0, bufferMin: 5, ...fields };
}

function getDistanceMin(a, b) {
  return Math.max(a.startMs - b.endMs, b.startMs - a.endMs) / MINUTE_MS;
}

test('orders by deadline, then priority, then the user order', () => {
  const items = [
    buildItem('second in order', 10, { order: 2 }),
    buildItem('first in order', 10, { order: 1 }),
    buildItem('high priority', 10, { priority: 3, order: 3 }),
    buildItem('late deadline', 10, { deadlineMs: 2, priority: 3 }),
    buildItem('early deadline', 10, { deadlineMs: 1 }),
  ];
  expect(scheduleDay(buildRequest({ items })).blocks.map(({ taskId }) => taskId)).toEqual(
    items.map(({ taskId }) => taskId).reverse(),
  );
});

test('fills a gap that a longer task had to skip', () => {
  const items = [buildItem('long', 60, { priority: 3 }), buildItem('short', 20)];
  const request = buildRequest({
    items,
    busyIntervals: [buildInterval(40, 100)],
    nowMs: 11 * MINUTE_MS,
  });
  expect(scheduleDay(request).blocks).toEqual([
    { taskId: 'short', ...buildInterval(15, 35) },
    { taskId: 'long', ...buildInterval(105, 165) },
  ]);
});

test.each([
  ['noGap', { busyIntervals: [buildInterval(110, 130)] }],
  ['dayFull', { busyIntervals: [buildInterval(0, 130)] }],
  ['dayOver', { nowMs: 240 * MINUTE_MS }],
])('reports the reason %s', (reason, fields) => {
  expect(scheduleDay(buildRequest({ items: [buildItem('a', 150)], ...fields }))).toEqual({
    blocks: [],
    unscheduled: [{ taskId: 'a', durationMin: 150, reason }],
  });
});

describe('for any request', () => {
  const intervalArbitrary = (maxLengthMin) =>
    fc
      .tuple(fc.nat(900), fc.nat(maxLengthMin))
      .map(([startMin, lengthMin]) => buildInterval(startMin, startMin + lengthMin));
  const requestArbitrary = fc.record({
    items: fc
      .array(
        fc.record({
          durationMin: fc.integer({ min: 1, max: 180 }),
          deadlineMs: fc.option(fc.nat(3)),
          priority: fc.nat(3),
          order: fc.nat(5),
        }),
        { maxLength: 25, size: 'max' },
      )
      .map((items) => items.map((item, index) => ({ ...item, taskId: `task ${index}` }))),
    window: intervalArbitrary(900),
    busyIntervals: fc.array(intervalArbitrary(120), { maxLength: 8 }),
    nowMs: fc.nat(900 * MINUTE_MS),
    bufferMin: fc.nat(30),
  });

  function assertProperty(checkSchedule) {
    fc.assert(
      fc.property(requestArbitrary, (request) => checkSchedule(request, scheduleDay(request))),
      RUN_OPTIONS,
    );
  }

  test('blocks keep the buffer to each other and to busy time', () => {
    assertProperty(({ busyIntervals, bufferMin }, { blocks }) => {
      const distancesMin = blocks.flatMap((block, index) =>
        [...blocks.slice(index + 1), ...busyIntervals].map((other) => getDistanceMin(block, other)),
      );
      expect(Math.min(...distancesMin)).toBeGreaterThanOrEqual(bufferMin);
    });
  });

  test('blocks lie inside the window and never in the past', () => {
    assertProperty(({ window, nowMs }, { blocks }) => {
      for (const { startMs, endMs } of blocks) {
        expect(startMs).toBeGreaterThanOrEqual(Math.max(window.startMs, nowMs));
        expect(endMs).toBeLessThanOrEqual(window.endMs);
      }
    });
  });

  test('every item is returned once, with its full duration', () => {
    assertProperty(({ items }, { blocks, unscheduled }) => {
      const results = [
        ...blocks.map((block) => ({ ...block, durationMin: getIntervalMin(block) })),
        ...unscheduled,
      ];
      const toEntry = ({ taskId, durationMin }) => [taskId, durationMin];
      expect(results.map(toEntry).sort()).toEqual(items.map(toEntry).sort());
    });
  });

  test('an unscheduled item fits at no start time', () => {
    assertProperty(({ window, nowMs, busyIntervals, bufferMin }, { blocks, unscheduled }) => {
      const occupiedIntervals = [...blocks, ...busyIntervals];
      for (const { durationMin } of unscheduled) {
        const freeSlot = Array.from({ length: 360 }, (_, index) =>
          buildInterval(index * 5, index * 5 + durationMin),
        ).find(
          (slot) =>
            slot.startMs >= Math.max(window.startMs, nowMs) &&
            slot.endMs <= window.endMs &&
            occupiedIntervals.every((other) => getDistanceMin(slot, other) >= bufferMin),
        );
        expect(freeSlot).toBeUndefined();
      }
    });
  });

  test('the result does not depend on the order of the input', () => {
    assertProperty((request, schedule) => {
      const items = [...request.items].reverse();
      const busyIntervals = [...request.busyIntervals].reverse();
      expect(scheduleDay({ ...request, items, busyIntervals })).toEqual(schedule);
    });
  });
});
