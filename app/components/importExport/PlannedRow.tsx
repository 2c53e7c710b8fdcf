import type {ReactElement, ReactNode} from 'react';

import {CheckboxMark} from '../../ui/CheckboxMark';
import {PreviewListRow} from './PreviewListRow';

interface PlannedRowProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  trailingText?: string;
  /** False for a mark or trip that the user has already. */
  isChange: boolean;
  isExcluded: boolean;
  onToggle: () => void;
}

/** A row of the preview. A change is a checkbox, which the user clears to leave it out. */
export function PlannedRow({
  picture,
  isChange,
  isExcluded,
  onToggle,
  ...rowProps
}: PlannedRowProps): ReactElement {
  if (!isChange) {
    return <PreviewListRow {...rowProps} leading={picture} />;
  }
  return (
    <PreviewListRow
      {...rowProps}
      role="checkbox"
      aria-checked={!isExcluded}
      leading={
        <>
          <CheckboxMark isChecked={!isExcluded} />
          {picture}
        </>
      }
      onPress={() => onToggle()}
    />
  );
}
