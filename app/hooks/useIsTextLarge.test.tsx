import {renderHook} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {useIsTextLarge} from './useIsTextLarge';

test.each([
  {width: 320, fontScale: 1, expected: false},
  {width: 320, fontScale: 1.15, expected: true},
  {width: 430, fontScale: 1.35, expected: false},
  {width: 430, fontScale: 2, expected: true},
])(
  'returns $expected at $width points and font scale $fontScale',
  ({width, fontScale, expected}) => {
    Dimensions.set({window: {width, height: 800, scale: 2, fontScale}});

    const {result} = renderHook(() => useIsTextLarge());

    expect(result.current).toBe(expected);
  },
);
