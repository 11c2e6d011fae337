import { useOnForeground } from '../../hooks/useOnForeground';
import { useReadings, useStepTotals } from '../../services/condition/queries';
import { useStepSync } from '../../services/condition/useStepSync';
import { UrgentReadingSheet } from './UrgentReadingSheet';

export function ConditionEffects() {
  useReadings();
  useStepTotals();
  const { state, syncSteps } = useStepSync();
  return (
    <>
      {state !== undefined && <ForegroundEffect callback={() => void syncSteps()} />}
      <UrgentReadingSheet />
    </>
  );
}

function ForegroundEffect({ callback }: { callback: () => void }) {
  useOnForeground(callback);
  return null;
}
