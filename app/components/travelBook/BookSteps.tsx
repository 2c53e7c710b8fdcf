import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {BookScope} from '../../domain/travelBook/scope';
import {isBookEmpty, summarizeBook} from '../../domain/travelBook/summary';
import type {TripSummary} from '../../domain/trips';
import {useTravelHistory} from '../stats/useTravelHistory';
import {TripsEmptyState} from '../trips/TripsEmptyState';
import {FailureStep} from './FailureStep';
import {OptionsStep} from './OptionsStep';
import {PreviewStep} from './PreviewStep';
import {ProgressStep} from './ProgressStep';
import {useBookExport} from './useBookExport';

interface BookStepsProps {
  trips: readonly TripSummary[];
  initialTripId?: string;
}

export function BookSteps({
  trips,
  initialTripId,
}: BookStepsProps): ReactElement {
  const {t} = useTranslation();
  const history = useTravelHistory(trips);
  const [scope, setScope] = useState<BookScope>(
    initialTripId ? {kind: 'trip', tripId: initialTripId} : {kind: 'all'},
  );
  const summary = useMemo(
    () => summarizeBook(history, scope),
    [history, scope],
  );
  const {state, startExport, resetExport} = useBookExport(summary);

  if (isBookEmpty(summary)) {
    return (
      <TripsEmptyState
        title={t('travelBook.empty.title')}
        message={t('travelBook.empty.message')}
      />
    );
  }
  switch (state.status) {
    case 'idle':
      return (
        <OptionsStep
          trips={trips}
          summary={summary}
          onChangeScope={setScope}
          onCreate={startExport}
        />
      );
    case 'running':
      return (
        <ProgressStep
          summary={summary}
          progress={state.progress}
          onCancel={resetExport}
        />
      );
    case 'failed':
      return (
        <FailureStep
          failureCode={state.failureCode}
          onRetry={startExport}
          onChangeContents={resetExport}
        />
      );
    case 'ready':
      return (
        <PreviewStep
          book={state.book}
          onRecreate={startExport}
          onChangeContents={resetExport}
        />
      );
  }
}
