import type * as SocketClient from 'socket.io-client';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-video', () => ({}));

// A screen test has no server, so its socket never connects.
jest.mock('socket.io-client', () => ({
  io: () => {
    const { Manager } = jest.requireActual<typeof SocketClient>('socket.io-client');
    const socket = new Manager('http://127.0.0.1', { autoConnect: false }).socket('/');
    return Object.assign(socket, { connect: () => socket });
  },
}));

// react-native-modal uses InteractionManager, whose deprecation warning would fill the output.
const printWarning = console.warn;
console.warn = (...args: unknown[]) => {
  if (!String(args[0]).startsWith('InteractionManager has been deprecated')) printWarning(...args);
};
