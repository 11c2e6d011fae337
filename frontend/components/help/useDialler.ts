import { useState } from 'react';
import { Linking } from 'react-native';

/** Opens the phone's dialler. `failedNumber` is set on a device that has none. */
export function useDialler() {
  const [failedNumber, setFailedNumber] = useState<string>();
  const dialNumber = (number: string) => {
    // "+44 (0)20" is dialled as "+4420".
    const digits = number.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
    Linking.openURL(`tel:${digits}`).catch(() => setFailedNumber(number));
  };
  return { dialNumber, failedNumber };
}
