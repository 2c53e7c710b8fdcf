import {act, renderHook} from '@testing-library/react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {useCountUp} from './useCountUp';

jest.mock('react-native-reanimated', () => ({useReducedMotion: jest.fn()}));

function renderCount({isMotionReduced}) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  return renderHook(target => useCountUp(target, false), {initialProps: 0});
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the count approaches a distant target in steps', () => {
  const {result, rerender} = renderCount({isMotionReduced: false});

  rerender(50);
  act(() => jest.runOnlyPendingTimers());

  expect(result.current).toBe(10);
});

test('with Reduce Motion the count is its target immediately', () => {
  const {result, rerender} = renderCount({isMotionReduced: true});

  rerender(50);

  expect(result.current).toBe(50);
});
