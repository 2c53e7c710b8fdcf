import {useEffect, useState} from 'react';

function getSecondsUntil(endTime: number): number {
  return Math.max(0, Math.ceil((endTime - Date.now()) / 1000));
}

/**
 * Returns the seconds left of `durationSeconds` and a function that restarts the count.
 * It reads the clock, because timers pause while the user is in their mail app.
 */
export function useCountdown(durationSeconds: number): [number, () => void] {
  const [endTime, setEndTime] = useState(
    () => Date.now() + durationSeconds * 1000,
  );
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(getSecondsUntil(endTime)),
      1000,
    );
    return () => clearInterval(timer);
  }, [endTime]);

  function restartCountdown(): void {
    setEndTime(Date.now() + durationSeconds * 1000);
    setRemainingSeconds(durationSeconds);
  }

  return [remainingSeconds, restartCountdown];
}
