import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {ListRow, type ListRowProps} from '../../ui/ListRow';
import {joinDetails} from './placeLabels';

/** In points at the default text size. */
const MIN_INLINE_WIDTH = 280;

export interface PreviewListRowProps extends ListRowProps {
  subtitle?: string;
  /** The meaning of `trailing` as text. */
  trailingText?: string;
}

/** A `ListRow` whose end joins the subtitle when large text leaves no room for it. */
export function PreviewListRow({
  subtitle,
  value,
  trailing,
  trailingText,
  ...rowProps
}: PreviewListRowProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_INLINE_WIDTH ? (
    <ListRow
      {...rowProps}
      subtitle={joinDetails([trailingText, subtitle, value])}
    />
  ) : (
    <ListRow
      {...rowProps}
      subtitle={subtitle}
      value={value}
      trailing={trailing}
    />
  );
}
