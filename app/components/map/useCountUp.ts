import {useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

const STEP_INTERVAL_MS = 32;
/** Each step covers this share of the remaining difference, so the count slows as it arrives. */
const STEP_FRACTION = 0.2;

/** Returns a whole number that counts toward `target`. While `isPaused`, it keeps its value. */
export function useCountUp(target: number, isPaused: boolean): number {
  const isMotionReduced = useReducedMotion();
  const [count, setCount] = useState(target);
  const difference = target - count;
  const skipsSteps = isMotionReduced || Math.abs(difference) === 1;
  if (difference !== 0 && skipsSteps) {
    setCount(target);
  }

  useEffect(() => {
    if (difference === 0 || isPaused) {
      return;
    }
    const step =
      Math.sign(difference) * Math.ceil(Math.abs(difference) * STEP_FRACTION);
    const timer = setTimeout(
      () => setCount(previous => previous + step),
      STEP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [difference, isPaused]);

  return count;
}
