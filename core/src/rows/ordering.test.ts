import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectFirstRows } from './ordering';

test('selectFirstRows equals the start of a stable sort', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(10), { maxLength: 60, size: 'max' }), fc.nat(30), (keys, limit) => {
      const rows = keys.map((key, index) => ({ key, index }));
      const compareRows = (a: { key: number }, b: { key: number }) => a.key - b.key;
      expect(selectFirstRows(rows, limit, compareRows)).toEqual(
        rows.toSorted(compareRows).slice(0, limit),
      );
    }),
    { seed: 1 },
  );
});
