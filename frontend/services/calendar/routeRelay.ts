/** Passes the route of a tapped notification to a listener, and buffers it while there is none. */
export function createRouteRelay() {
  let listener: ((route: string) => void) | undefined;
  let bufferedRoute: string | undefined;

  const emit = (route: string) => {
    bufferedRoute = listener ? undefined : route;
    listener?.(route);
  };
  const subscribe = (newListener: (route: string) => void) => {
    listener = newListener;
    if (bufferedRoute) emit(bufferedRoute);
    return () => {
      if (listener === newListener) listener = undefined;
    };
  };
  return { emit, subscribe };
}
