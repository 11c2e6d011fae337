import { useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import { parseBloodPressureMeasurement, type Measurement } from '../../utils/bloodPressure';
import { getImportKey } from '../../utils/readings';
import { getMonitorProblem, type MonitorProblem } from './monitorProblem';
import { findMonitor, receiveMeasurements, type PairedMonitor } from './monitorProtocol';
import { useReadings } from './queries';
import { usePairedMonitor } from './storedValues';
import { useSaveReading, type ReadingOrigin, type SaveOutcome } from './useSaveReading';
import { useScanSignal } from './useScanSignal';

export type ImportResult =
  | { outcome: 'measurementFailed' }
  | { outcome: SaveOutcome | 'duplicate'; measurement: Measurement };

export type ImportState =
  | { phase: 'idle' | 'scanning' | 'receiving' }
  | { phase: 'done'; results: ImportResult[] }
  | { phase: 'failed'; problem: MonitorProblem };

/** Imports a monitor's readings. Leaving the screen ends a scan, but never a transfer. */
export function useMonitorImport(monitor: PairedMonitor) {
  const { gattCentral } = useAdapters();
  const [, setMonitor] = usePairedMonitor();
  const { data: readings = [] } = useReadings();
  const saveReading = useSaveReading();
  const { startScan, stopScan } = useScanSignal();
  const [state, setState] = useState<ImportState>({ phase: 'idle' });

  const buildOrigin = ({ localTime }: Measurement): ReadingOrigin => ({
    source: 'device',
    deviceSerial: monitor.serial,
    deviceTime: localTime ?? undefined,
  });

  // Nothing is awaited before the save, because the monitor has already erased its copy.
  const importValue = async (
    value: Uint8Array,
    knownKeys: Set<string | null>,
  ): Promise<ImportResult> => {
    const measurement = parseBloodPressureMeasurement(value);
    if (!measurement.ok) return { outcome: 'measurementFailed' };
    const origin = buildOrigin(measurement);
    const key = getImportKey(origin);
    if (key !== null && knownKeys.has(key)) return { outcome: 'duplicate', measurement };
    knownKeys.add(key);
    return { outcome: await saveReading(measurement, origin), measurement };
  };

  const importReadings = async () => {
    const signal = startScan();
    const knownKeys = new Set(readings.map(getImportKey));
    const imports: Promise<ImportResult>[] = [];
    setState({ phase: 'scanning' });
    try {
      const device = await findMonitor(gattCentral, monitor.name, signal);
      if (signal.aborted) return;
      if (!device) return setState({ phase: 'failed', problem: 'notFound' });
      setState({ phase: 'receiving' });
      await receiveMeasurements(gattCentral, device, (value) => {
        imports.push(importValue(value, knownKeys));
      });
    } catch (error) {
      if (imports.length === 0) {
        if (!signal.aborted) setState({ phase: 'failed', problem: getMonitorProblem(error) });
        return;
      }
    }
    setState({ phase: 'done', results: await Promise.all(imports) });
    setMonitor({ ...monitor, syncedAt: new Date().toISOString() }).catch(console.warn);
  };

  /** Saves again the readings that could not be written to disk. */
  const retrySaves = async (results: ImportResult[]) => {
    setState({ phase: 'receiving' });
    const retries = results.map(async (result) => {
      if (result.outcome !== 'storageFailed') return result;
      const { measurement } = result;
      return { outcome: await saveReading(measurement, buildOrigin(measurement)), measurement };
    });
    setState({ phase: 'done', results: await Promise.all(retries) });
  };

  const resetImport = () => {
    stopScan();
    setState({ phase: 'idle' });
  };

  return { state, importReadings, retrySaves, resetImport };
}
