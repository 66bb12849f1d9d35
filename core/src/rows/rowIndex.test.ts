import fc from 'fast-check';
import { expect, it } from 'vitest';
import { deriveId } from '../model';
import { compareByOrder, createRowIndex, EMPTY_ROWS, listRows, putRows } from '.';

it('keeps a sorted list equal to a scan, in any order of snapshots and for any edit count', () => {
  const row = fc.record({
    id: fc.nat(80).map((value) => deriveId(String(value))),
    order: fc.nat(20),
    deleted: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(fc.array(row, { maxLength: 90, size: 'max' })), (batches) => {
      const index = createRowIndex(
        'task',
        (task) => (task.deleted ? [] : ['live']),
        compareByOrder,
      );
      let rows = EMPTY_ROWS;
      const snapshots = batches.map((task) => (rows = putRows(rows, { task })));
      snapshots.push(...snapshots.toReversed());
      expect(snapshots.map((snapshot) => index.getRows(snapshot, 'live'))).toEqual(
        snapshots.map((snapshot) =>
          listRows(snapshot, 'task')
            .filter(({ deleted }) => !deleted)
            .sort(compareByOrder),
        ),
      );
    }),
    { seed: 20270111 },
  );
});

it('counts a row with a repeated key once, while edits accumulate between list reads', () => {
  const index = createRowIndex('task', () => ['key', 'key']);
  const [first, second] = ['first', 'second'].map((title) => ({ id: deriveId(title), title }));
  const rows = putRows(EMPTY_ROWS, { task: [first, second] });
  const editedRows = putRows(rows, { task: [{ ...first, title: 'edited' }] });
  for (const snapshot of [rows, editedRows, rows, editedRows, rows, editedRows]) {
    expect(index.countRows(snapshot, 'key')).toBe(2);
  }
  expect(
    index
      .getRows(editedRows, 'key')
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['edited', 'second']);
});
