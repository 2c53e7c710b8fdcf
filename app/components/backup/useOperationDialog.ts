import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';

import type {BackupMetadata} from '../../../contracts/backupApi';
import type {BackupControl} from '../../services/backup/backUpToCloud';
import type {OperationProgress} from '../../services/backup/operationControl';
import type {
  RestoreControl,
  RestoreProposal,
} from '../../services/backup/restoreArchive';
import {useRefreshAccount} from './useAccount';
import {useShowFailure} from './useShowFailure';

/** While the dialog fades in, iOS can neither dismiss it nor present the share sheet over it. */
const DIALOG_TRANSITION_MS = 400;

export type OperationName = 'backUp' | 'restore' | 'export';

type Question =
  | {phase: 'confirmingOverwrite'; storedBackup: BackupMetadata}
  | {phase: 'confirmingRestore'; proposal: RestoreProposal};

export type ProgressStep = OperationProgress | {phase: 'cancelling'};

export type OperationStep =
  ProgressStep | (Question & {answer: (isConfirmed: boolean) => void});

export interface Operation {
  name: OperationName;
  initialProgress: OperationProgress;
  run: (control: BackupControl & RestoreControl) => Promise<void>;
}

export interface OperationState {
  name: OperationName;
  step: OperationStep;
  cancel: () => void;
}

interface OperationDialogControls {
  /** Null while no operation runs. */
  operationState: OperationState | null;
  /** Ignored while an operation runs. A failure is shown in a snackbar. */
  startOperation: (operation: Operation) => void;
}

/** Runs one long operation at a time, and holds the state that `OperationDialog` draws. */
export function useOperationDialog(): OperationDialogControls {
  const showFailure = useShowFailure();
  const refreshAccount = useRefreshAccount();
  const [operationState, setOperationState] = useState<OperationState | null>(
    null,
  );
  const isRunningRef = useRef(false);

  async function runOperation({
    name,
    initialProgress,
    run,
  }: Operation): Promise<void> {
    const controller = new AbortController();

    function showStep(step: OperationStep): void {
      setOperationState({name, step, cancel});
    }

    function cancel(): void {
      showStep({phase: 'cancelling'});
      controller.abort();
    }

    function askQuestion(question: Question): Promise<boolean> {
      return new Promise(answer => showStep({...question, answer}));
    }

    showStep(initialProgress);
    await new Promise(resolve => setTimeout(resolve, DIALOG_TRANSITION_MS));
    await run({
      signal: controller.signal,
      onProgress: progress => !controller.signal.aborted && showStep(progress),
      confirmOverwrite: storedBackup =>
        askQuestion({phase: 'confirmingOverwrite', storedBackup}),
      confirmRestore: proposal =>
        askQuestion({phase: 'confirmingRestore', proposal}),
    });
  }

  const {mutate} = useMutation({
    mutationFn: runOperation,
    onError: showFailure,
    onSettled: async () => {
      await refreshAccount();
      isRunningRef.current = false;
      setOperationState(null);
    },
  });

  function startOperation(operation: Operation): void {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutate(operation);
    }
  }

  return {operationState, startOperation};
}
