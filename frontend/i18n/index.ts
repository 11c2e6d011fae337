// Hermes has no Intl.PluralRules, which i18next needs to choose plural forms.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import auth from './en/auth.json';
import calendar from './en/calendar.json';
import call from './en/call.json';
import common from './en/common.json';
import condition from './en/condition.json';
import guidance from './en/guidance.json';
import passkey from './en/passkey.json';
import record from './en/record.json';
import report from './en/report.json';
import settings from './en/settings.json';
import survey from './en/survey.json';
import sync from './en/sync.json';
import today from './en/today.json';

const en = {
  auth,
  calendar,
  call,
  common,
  condition,
  guidance,
  passkey,
  record,
  report,
  settings,
  survey,
  sync,
  today,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
