import { registerRootComponent } from 'expo';
import { createCalendarAdapters } from './adapters/calendar';
import { createCallAdapters } from './adapters/call';
import { createConditionAdapters } from './adapters/condition';
import { createGuidanceAdapters } from './adapters/guidance';
import { createRecordAdapters } from './adapters/record';
import { createReportAdapters } from './adapters/report';
import { secureTokenStore } from './adapters/tokenStore';
import { App } from './App';
import type { Adapters } from './services/ports';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's URL at build time");

const adapters: Adapters = {
  apiUrl,
  tokenStore: secureTokenStore,
  ...createRecordAdapters(),
  ...createGuidanceAdapters(),
  ...createConditionAdapters(),
  ...createCalendarAdapters(),
  ...createReportAdapters(),
  ...createCallAdapters(),
};

registerRootComponent(() => <App adapters={adapters} />);
