import { Platform } from 'react-native';
import type { ConditionPorts } from '../../services/condition/ports';
import { createBleCentral } from './bleCentral';
import { healthConnectSteps } from './healthConnectSteps';
import { healthKitSteps } from './healthKitSteps';

export function createConditionAdapters(): ConditionPorts {
  return {
    gattCentral: createBleCentral(),
    stepSource: Platform.OS === 'ios' ? healthKitSteps : healthConnectSteps,
  };
}
