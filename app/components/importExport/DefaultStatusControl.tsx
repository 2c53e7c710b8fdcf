import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MARK_STATUSES, type MarkStatus} from '../../domain/userData';
import {SectionHeader} from '../../ui/SectionHeader';
import {SegmentedControl} from '../../ui/SegmentedControl';

interface DefaultStatusControlProps {
  status: MarkStatus;
  onChange: (status: MarkStatus) => void;
}

/** Chooses the status of the places that the input gives none. */
export function DefaultStatusControl({
  status,
  onChange,
}: DefaultStatusControlProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('importExport.preview.markAs')} />
      <SegmentedControl
        options={MARK_STATUSES.map(value => ({
          value,
          label: t(`status.${value}`),
        }))}
        value={status}
        onChange={onChange}
      />
    </>
  );
}
