import 'intl-pluralrules';
import type { Locale } from '@ffm/models';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { usePreferences } from '@/stores/preferences';
import { createFormat } from '@/utils/format';
import * as en from './en';
import * as ptBR from './pt-BR';

type Subjects = typeof en;
type Texts = Subjects & { codes: Subjects['common']['errors'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

/** Portuguese has plural forms of its own for zero and for millions. Both read as the ordinary plural. */
function withPluralForms(texts: object): object {
  return Object.fromEntries(
    Object.entries(texts).flatMap(([key, text]) => {
      if (typeof text === 'object') return [[key, withPluralForms(text)]];
      const forms = key.endsWith('_other') ? ['_zero', '_many'].map((form) => key.replace(/_other$/, form)) : [];
      return [key, ...forms.filter((form) => !(form in texts))].map((name) => [name, text]);
    }),
  );
}

/** Gathers each subject's `errors` under `codes`, where a code is found whichever subject words it. */
function resourceOf(subjects: Subjects): { translation: object } {
  const codes = Object.assign({}, ...Object.values(subjects).map((texts) => ('errors' in texts ? texts.errors : {})));
  return { translation: withPluralForms({ ...subjects, codes }) };
}

function preferredLanguage(): Locale {
  const spoken = getLocales().find(({ languageCode }) => languageCode === 'en' || languageCode === 'pt');
  return usePreferences.getState().language ?? (spoken?.languageCode === 'en' ? 'en' : 'pt-BR');
}

export const i18n = createInstance();

i18n.on('languageChanged', (language) => {
  if (Platform.OS === 'web') document.documentElement.lang = language;
});

void i18n.use(initReactI18next).init({
  resources: { en: resourceOf(en), 'pt-BR': resourceOf(ptBR) },
  lng: preferredLanguage(),
  fallbackLng: 'pt-BR',
  initAsync: false,
  // React already shows every value as text.
  interpolation: { escapeValue: false },
});

// `{{total, money}}` writes an amount of the API in the reader's format, and leaves any other text as it is.
i18n.services.formatter?.add('money', (value: string, language) =>
  /^-?\d+\.\d\d$/.test(value) ? createFormat(language as Locale, []).money(value) : value,
);

usePreferences.subscribe(() => {
  if (i18n.language !== preferredLanguage()) void i18n.changeLanguage(preferredLanguage());
});

export function currentLocale(): Locale {
  return i18n.language as Locale;
}
