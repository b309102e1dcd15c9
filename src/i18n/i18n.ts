import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Users' text stays text: React escapes it, and `skipOnVariables` leaves "{{" and "$t(" in it alone.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
