import { useState } from 'react';
import { Linking } from 'react-native';
import { toDialUrl } from '../../utils/phoneNumber';

/** Opens the phone's dialler. `failedNumber` is set on a device that has none. */
export function useDialler() {
  const [failedNumber, setFailedNumber] = useState<string>();
  const dialNumber = (number: string) => {
    Linking.openURL(toDialUrl(number)).catch(() => setFailedNumber(number));
  };
  return { dialNumber, failedNumber };
}
