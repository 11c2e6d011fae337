import type { Schema } from '@calendula/common';
import starterSymptoms from '../../../backend/internal/catalogue/starter.json';

/** The phone's time when a screen test starts: Tuesday 12 January 2027, 10:00. */
export const NOW = new Date(2027, 0, 12, 10);

export const CATALOGUE = { version: 1, symptoms: starterSymptoms } as Schema<'Catalogue'>;

export const SITE: Schema<'SiteProfile'> = {
  id: 'site-1',
  name: 'Test Hospital',
  timeZone: 'Europe/London',
  contacts: {
    staffName: 'Research team',
    staffPhone: '020 7946 0456',
    staffEmail: 'research@example.org',
    urgentPhone: '020 7946 0123',
    emergencyPhone: '999',
    crisisPhone: '116 123',
    staffedHours: 'on weekdays',
  },
  thresholds: {
    highTemperatureCelsius: 38,
    lowTemperatureCelsius: 36,
    highSystolic: 180,
    highDiastolic: 110,
    lowSystolic: 90,
    highPulse: 120,
  },
};

export function buildAccount(
  participant: Partial<Schema<'OwnParticipant'>> = {},
): Schema<'Account'> {
  return {
    id: 'account-1',
    email: 'patient@example.org',
    role: 'patient',
    name: 'Test Patient',
    site: SITE,
    participant: {
      id: 'participant-1',
      participantCode: 'LDN-0101',
      status: 'active',
      enrolledAt: '2026-12-01T10:00:00Z',
      absences: [],
      ...participant,
    },
  };
}

export function buildItem(
  symptomId: string,
  grade: number,
  answers: Schema<'Answer'>[] = [],
): Schema<'SymptomItem'> {
  return { symptomId, grade, answers, photoIds: [] };
}

export function buildEntry(date: string, items: Schema<'SymptomItem'>[] = []): Schema<'Entry'> {
  return {
    id: `entry-${date}`,
    date,
    revisionId: `revision-${date}`,
    catalogueVersion: 1,
    emotionTemp: 60,
    items,
    urgency: 'none',
    recordedAt: `${date}T08:00:00Z`,
  };
}
