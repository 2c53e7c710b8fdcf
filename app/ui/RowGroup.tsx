import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {Card} from './Card';
import {Divider} from './Divider';

interface RowGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card with a divider between its children. A virtualized list uses `CardSegment`. */
export function RowGroup({children, style}: RowGroupProps): ReactElement {
  return (
    <Card style={style}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
