import { useState } from 'react';

/** Tracks one request at a time. It serves signed-out screens, which have no query client. */
export function useRequest() {
  const [state, setState] = useState<{ isPending: boolean; error?: unknown }>({ isPending: false });
  const runRequest = (request: () => Promise<unknown>) => {
    if (state.isPending) return;
    setState({ isPending: true });
    request().then(
      () => setState({ isPending: false }),
      (error: unknown) => setState({ isPending: false, error }),
    );
  };
  return { ...state, runRequest };
}
