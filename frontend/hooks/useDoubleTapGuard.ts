import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 600;

/**
 * Returns true just after mount. A final action that appears where another button was pressed stays
 * disabled meanwhile, so that the second tap of a double tap cannot trigger it.
 */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarded;
}
