import type { Schema } from '@calendula/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import * as v from 'valibot';
import { useAccount } from '../context/AccountContext';
import { parseStored } from '../utils/json';

/**
 * Reads and writes one value that stays on this phone for this account, even after sign-out.
 * `value` is undefined while it loads, and null if nothing valid is stored. `setValue` shows the
 * new value at once, and rejects if it could not be written to disk.
 */
export function useStoredValue<Value>(name: string, schema: v.GenericSchema<unknown, Value>) {
  const storageKey = `account/${useAccount().id}/values/${name}`;
  const queryClient = useQueryClient();
  const queryKey = ['stored', storageKey];
  const { data: value } = useQuery({
    queryKey,
    queryFn: async () => parseStored(await AsyncStorage.getItem(storageKey), schema),
    staleTime: 'static',
    meta: { isTransient: true },
  });
  const setValue = (newValue: Value | null) => {
    queryClient.setQueryData(queryKey, newValue);
    return newValue === null
      ? AsyncStorage.removeItem(storageKey)
      : AsyncStorage.setItem(storageKey, JSON.stringify(newValue));
  };
  return [value, setValue] as const;
}

const temperatureUnitSchema = v.picklist(['C', 'F']);

export function useTemperatureUnit() {
  const [chosenUnit, setUnit] = useStoredValue('temperatureUnit', temperatureUnitSchema);
  const localUnit = getLocales()[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C';
  const unit: Schema<'TemperatureUnit'> = chosenUnit ?? localUnit;
  return [unit, setUnit] as const;
}
