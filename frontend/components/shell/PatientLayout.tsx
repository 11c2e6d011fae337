import { Stack } from 'expo-router';
import { CalendarEffects } from '../calendar/CalendarEffects';
import { CallEffects } from '../call/CallEffects';
import { ConditionEffects } from '../condition/ConditionEffects';
import { GuidanceEffects } from '../guidance/GuidanceEffects';
import { RecordEffects } from '../record/RecordEffects';
import { ReportEffects } from '../report/ReportEffects';
import { SignedIn } from './SignedIn';

/**
 * An active participant's screens. Each area's Effects component does its background work, and
 * keeps the queries mounted that the area needs offline.
 */
export function PatientLayout() {
  return (
    <SignedIn>
      <Stack screenOptions={{ headerShown: false }} />
      <RecordEffects />
      <GuidanceEffects />
      <ConditionEffects />
      <CalendarEffects />
      <ReportEffects />
      <CallEffects />
    </SignedIn>
  );
}
