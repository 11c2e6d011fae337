import NetInfo from '@react-native-community/netinfo';
import { useEffect, useEffectEvent } from 'react';

// The default reachability check polls a third party. Our own requests show what is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `callback` when the phone joins a network. */
export function useOnOnline(callback: () => void) {
  const onConnect = useEffectEvent(callback);
  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected) onConnect();
      }),
    [],
  );
}
