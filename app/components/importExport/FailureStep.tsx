import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  MAX_ARCHIVE_GIGABYTES,
  MAX_ROW_COUNT,
  MAX_TEXT_MEGABYTES,
} from '../../domain/import/limits';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {ImportFailure} from '../../services/importExport/importFailure';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';

interface FailureStepProps {
  failure: ImportFailure;
  onChooseFile: () => void;
  onStartOver: () => void;
}

export function FailureStep({
  failure: {code, line},
  onChooseFile,
  onStartOver,
}: FailureStepProps): ReactElement {
  const {t} = useTranslation();
  const title = t(`importExport.errors.${code}.title`);
  useAnnouncement(title);

  return (
    <EmptyState
      icon="file-alert-outline"
      title={title}
      message={t(`importExport.errors.${code}.message`, {
        line,
        rows: MAX_ROW_COUNT,
        megabytes: MAX_TEXT_MEGABYTES,
        gigabytes: MAX_ARCHIVE_GIGABYTES,
      })}>
      <Button
        label={t('importExport.errors.chooseFile')}
        onPress={onChooseFile}
      />
      <Button
        variant="text"
        label={t('importExport.input.label')}
        onPress={onStartOver}
      />
    </EmptyState>
  );
}
