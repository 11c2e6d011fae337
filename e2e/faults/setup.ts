import { vi } from 'vitest';

// The phone's disk. It outlives each queue instance, as it outlives a restart of the app.
vi.mock('@react-native-async-storage/async-storage', () => {
  const values = new Map<string, string>();
  return {
    default: {
      getAllKeys: () => Promise.resolve([...values.keys()]),
      multiGet: (keys: string[]) =>
        Promise.resolve(keys.map((key) => [key, values.get(key) ?? null])),
      setItem: (key: string, value: string) => Promise.resolve(void values.set(key, value)),
      removeItem: (key: string) => Promise.resolve(void values.delete(key)),
    },
  };
});
