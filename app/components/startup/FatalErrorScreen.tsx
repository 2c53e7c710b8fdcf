import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorState} from '../../ui/ErrorState';
import {Screen} from '../../ui/Screen';

interface FatalErrorScreenProps {
  cause: 'databaseError' | 'crash';
  onRetry: () => void;
}

export function FatalErrorScreen({
  cause,
  onRetry,
}: FatalErrorScreenProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t(`startup.${cause}Title`)}
        message={t(`startup.${cause}Message`)}
        onRetry={onRetry}
      />
    </Screen>
  );
}
