import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Size} from '../../domain/geometry/bounds';

/** Returns a view's size and its `onLayout` handler. The size is null until the view has had an area. */
export function useLayoutSize(): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height
          ? previous
          : {width, height},
      );
    }
  }, []);
  return [size, handleLayout];
}
