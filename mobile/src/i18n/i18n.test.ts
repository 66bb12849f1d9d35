import { afterEach, expect, test, vi } from 'vitest';
import { t } from './i18n';

afterEach(() => vi.unstubAllGlobals());

test.each([
  '<b>R&D</b> "1/2"',
  '$t(common.save)',
  '{{end}}',
  '{{- end}}',
  '{{start}}',
  '$& $1 $$',
  '{{',
])('interpolated text %s stays literal', (text) => {
  expect(t('format.range', { start: text, end: 'z' })).toBe(`${text}–z`);
  expect(t('format.range', { start: 'a', end: text })).toBe(`a–${text}`);
});

test('plurals work without Intl.PluralRules', async () => {
  vi.stubGlobal('Intl', Object.create(Intl, { PluralRules: { value: undefined } }));
  vi.resetModules();
  const { i18n } = await import('./i18n');
  expect([0, 1, 2].map((count) => i18n.t('common.taskCount', { count }))).toEqual([
    '0 tasks',
    '1 task',
    '2 tasks',
  ]);
});
