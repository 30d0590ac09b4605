import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the current time in milliseconds and re-renders periodically, so ages stay current. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return now;
}
