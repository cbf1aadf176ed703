import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

const i18n = createInstance();

// React renders text as text, and the report escapes its own HTML.
void i18n.use(initReactI18next).init({
  lng: 'ja',
  resources: { ja: { translation: ja } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/**
 * Translates outside React; components call `useTranslation`. Do not name a variable `count`:
 * it selects plural forms through `Intl.PluralRules`, which Hermes lacks. Do not interpolate
 * user text: a `{{variable}}` inside it would be substituted.
 */
export const t = i18n.getFixedT('ja');

export type Translate = typeof t;
