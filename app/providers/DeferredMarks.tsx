import {useIsFocused} from '@react-navigation/native';
import {
  useContext,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
} from 'react';

import {MarksContext} from './MarksContext';

interface DeferredMarksProps {
  children: ReactNode;
}

/** While its screen is not focused, applies new marks to `children` in a background render. */
export function DeferredMarks({children}: DeferredMarksProps): ReactElement {
  const marks = useContext(MarksContext);
  const deferredMarks = useDeferredValue(marks);
  return (
    <MarksContext value={useIsFocused() ? marks : deferredMarks}>
      {children}
    </MarksContext>
  );
}
