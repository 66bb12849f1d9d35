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

/** The language never changes at run time, so components can call this without a hook. */
export const t = i18n.t;
