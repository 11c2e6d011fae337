import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import alerts from './en/alerts.json';
import audit from './en/audit.json';
import auth from './en/auth.json';
import call from './en/call.json';
import common from './en/common.json';
import enrolment from './en/enrolment.json';
import dataExport from './en/dataExport.json';
import guidance from './en/guidance.json';
import passkey from './en/passkey.json';
import patients from './en/patients.json';
import report from './en/report.json';
import roster from './en/roster.json';
import schedule from './en/schedule.json';
import site from './en/site.json';
import survey from './en/survey.json';
import vitals from './en/vitals.json';

const en = {
  alerts,
  audit,
  auth,
  call,
  common,
  enrolment,
  dataExport,
  guidance,
  passkey,
  patients,
  report,
  roster,
  schedule,
  site,
  survey,
  vitals,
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
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});
