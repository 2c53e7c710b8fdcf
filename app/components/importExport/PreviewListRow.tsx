import type {ReactElement} from 'react';

import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {ListRow, type ListRowProps} from '../../ui/ListRow';
import {joinDetails} from './placeLabels';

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
  return useIsTextLarge() ? (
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
