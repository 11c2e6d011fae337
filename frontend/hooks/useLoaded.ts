import { useEffect, useState } from 'react';

/** Returns `load`'s result once it resolves, and throws its failure to the error boundary. */
export function useLoaded<Value>(load: () => Promise<Value>): Value | undefined {
  const [result, setResult] = useState<{ value?: Value; error?: Error }>({});
  useEffect(() => {
    load().then(
      (value) => setResult({ value }),
      (error: Error) => setResult({ error }),
    );
  }, [load]);
  if (result.error) throw result.error;
  return result.value;
}
