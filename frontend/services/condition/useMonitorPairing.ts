import { useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import { getMonitorProblem, type MonitorProblem } from './monitorProblem';
import { pairMonitor, scanForMonitors } from './monitorProtocol';
import type { GattDevice } from './ports';
import { usePairedMonitor } from './storedValues';
import { useScanSignal } from './useScanSignal';

export type PairingState =
  | { phase: 'idle' | 'pairing' }
  | { phase: 'scanning' | 'scanned'; devices: GattDevice[] }
  | { phase: 'failed'; problem: MonitorProblem };

export function useMonitorPairing() {
  const { gattCentral } = useAdapters();
  const [, setMonitor] = usePairedMonitor();
  const { startScan, stopScan } = useScanSignal();
  const [state, setState] = useState<PairingState>({ phase: 'idle' });

  const findMonitors = async () => {
    const signal = startScan();
    let devices: GattDevice[] = [];
    setState({ phase: 'scanning', devices });
    try {
      await scanForMonitors(gattCentral, signal, (device) => {
        devices = [...devices, device];
        setState({ phase: 'scanning', devices });
      });
      if (signal.aborted) return;
      setState(
        devices.length > 0
          ? { phase: 'scanned', devices }
          : { phase: 'failed', problem: 'notFound' },
      );
    } catch (error) {
      if (!signal.aborted) setState({ phase: 'failed', problem: getMonitorProblem(error) });
    }
  };

  const pairDevice = async (device: GattDevice) => {
    stopScan();
    setState({ phase: 'pairing' });
    try {
      // If the disk is full, the pairing still holds until the app closes.
      setMonitor(await pairMonitor(gattCentral, device)).catch(console.warn);
    } catch (error) {
      setState({ phase: 'failed', problem: getMonitorProblem(error) });
    }
  };

  const cancelScan = () => {
    stopScan();
    setState({ phase: 'idle' });
  };

  return { state, findMonitors, pairDevice, cancelScan };
}
