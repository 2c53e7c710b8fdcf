import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {BookFailureCode} from '../../services/travelBook/bookFailure';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';

interface FailureStepProps {
  failureCode: BookFailureCode;
  onRetry: () => void;
  onChangeContents: () => void;
}

export function FailureStep({
  failureCode,
  onRetry,
  onChangeContents,
}: FailureStepProps): ReactElement {
  const {t} = useTranslation();
  const title = t(`travelBook.errors.${failureCode}.title`);
  const canRetry = failureCode !== 'tooLarge';
  useAnnouncement(title);

  return (
    <EmptyState
      icon="book-alert-outline"
      title={title}
      message={t(`travelBook.errors.${failureCode}.message`)}>
      {canRetry && (
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
      <Button
        variant={canRetry ? 'text' : 'primary'}
        label={t('travelBook.changeContents')}
        onPress={onChangeContents}
      />
    </EmptyState>
  );
}
