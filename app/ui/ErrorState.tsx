import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
}

export function ErrorState({
  onRetry,
  title,
  message,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="compass-off-outline"
      title={title ?? t('common.loadFailedTitle')}
      message={message ?? t('common.loadFailedMessage')}>
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
