import { expect, test } from 'vitest';
import { TestAccount } from '../testing';
import { createDateReader } from './dateReader';
import { detectDateOrder } from './numericDates';

const readDate = createDateReader(new TestAccount({ timeZone: 'Europe/Berlin' }).context, 'dmy');

test.each([
  '2027-02-03',
  '2027/2/3',
  '20270203',
  '46421',
  '２０２７/２/３',
  '3/2/2027',
  '03.02.27',
  '3-Feb-27',
  'Feb 3 2027',
  'Wednesday, February 3, 2027',
  '3\u00a0February 2027',
])('reads the date %s', (cell) => {
  expect(readDate(cell)).toMatchObject({ due: { dueDate: '2027-02-03' }, isAssumed: false });
});

test.each([
  '2027-02-03T13:30:00+0000',
  '2027-02-03T13:30:00.123456Z',
  '2027-02-03T19:00+05:30',
  '2027-02-03 14:30:59',
  '46421,604167',
  '3/2/2027 2:30:00 PM',
  'February 3, 2027 8:30\u202fAM (EST)',
  'February 3, 2027 7:00 PM (GMT+5:30)',
])('reads the instant %s', (cell) => {
  expect(readDate(cell).due.dueAt).toBe('2027-02-03T13:30:00.000Z');
});

test.each([
  ['4 Jan', '2027-01-04'],
  ['20 Dec', '2026-12-20'],
  ['1 May', '2027-05-01'],
  ['tomorrow', '2027-01-12'],
])('%s is assumed to be %s', (cell, dueDate) => {
  expect(readDate(cell)).toMatchObject({ due: { dueDate }, isAssumed: true });
});

test.each([
  '2027-02-30',
  '31/2/2027',
  '2027-02-03 25:00',
  '2027',
  '0001-01-01',
  '########',
  'soon',
])('rejects %s', (cell) => {
  expect(readDate(cell)).toBeNull();
});

test.each([
  [['3/2/2027', '25/2/2027'], { dateOrder: 'dmy', ambiguousDate: null }],
  [['3/2/2027', '2/25/2027'], { dateOrder: 'mdy', ambiguousDate: null }],
  [['3/3/2027', '2027-02-03', 'at 9.10'], { ambiguousDate: null }],
  [['3/2/2027'], { ambiguousDate: { text: '3/2/2027', dmy: '2027-02-03', mdy: '2027-03-02' } }],
  [['25/2/2027', '2/25/2027', '3/2'], { ambiguousDate: { text: '3/2' } }],
])('detectDateOrder(%j)', (cells, expected) => {
  expect(detectDateOrder(cells, '2027-01-11')).toMatchObject(expected);
});
