import { createInstance } from 'i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// Without Intl.PluralRules (Hermes), i18next selects `_one` for 1 and `_other` otherwise, which is
// the English cardinal rule. Ordinals come from `formatOrdinal`.
void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // `skipOnVariables` keeps `{{…}}` and `$t(…)` in interpolated user text literal.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

const { yesterday, today, tomorrow } = en.format;
const RELATIVE_DAY_PATTERN = new RegExp(`^(${yesterday}|${today}|${tomorrow})`);

// `{{date, midSentence}}` gives "Due tomorrow" and "Due Friday".
i18n.services.formatter?.add('midSentence', (dateText: string) =>
  dateText.replace(RELATIVE_DAY_PATTERN, (word) => word.toLowerCase()),
);

/** The language never changes at run time, so components can call this without a hook. */
export const t = i18n.t;
