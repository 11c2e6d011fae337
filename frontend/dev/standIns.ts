import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Adapters, TokenStore } from '../services/ports';
import { createCalendarStandIns } from './calendar';
import { createCallStandIns } from './call';
import { createConditionStandIns } from './condition';
import { createGuidanceStandIns } from './guidance';
import { createRecordStandIns } from './record';
import { createReportStandIns } from './report';

const TOKEN_KEY = 'dev/token';

const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(TOKEN_KEY),
  write: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  clear: () => AsyncStorage.removeItem(TOKEN_KEY),
};

/** Returns adapters that need no custom native module, for the preview, Expo Go and the tests. */
export function createStandIns(apiUrl: string): Adapters {
  return {
    apiUrl,
    tokenStore,
    ...createRecordStandIns(),
    ...createGuidanceStandIns(),
    ...createConditionStandIns(),
    ...createCalendarStandIns(),
    ...createReportStandIns(),
    ...createCallStandIns(),
  };
}
