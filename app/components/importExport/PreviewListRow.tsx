import type {ReactElement} from 'react';

import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {ListRow, type ListRowProps} from '../../ui/ListRow';
import {joinDetails} from './placeLabels';

/** A checkbox, a flag and a pill leave a long name no room in a narrower window. */
const MIN_INLINE_WIDTH = 340;

export interface PreviewListRowProps extends ListRowProps {
  subtitle?: string;
  /** The meaning of `trailing` as text. */
  trailingText?: string;
}

/** A `ListRow` whose end joins the subtitle when large text or a narrow window leaves no room for it. */
export function PreviewListRow({
  subtitle,
  value,
  trailing,
  trailingText,
  ...rowProps
}: PreviewListRowProps): ReactElement {
  return useIsTextLarge(MIN_INLINE_WIDTH) ? (
    <ListRow
      {...rowProps}
      subtitle={[joinDetails([trailingText, subtitle]), value]
        .filter(Boolean)
        .join('\n')}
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
