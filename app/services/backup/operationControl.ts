import {BackupError} from './backupFailure';

export type OperationProgress =
  | {phase: 'connecting' | 'packing' | 'verifying' | 'replacing' | 'sharing'}
  | {
      phase: 'uploading' | 'downloading';
      transferredByteCount: number;
      byteCount: number;
    };

/** How the caller of a long operation follows it and cancels it. */
export interface OperationControl {
  signal: AbortSignal;
  onProgress: (progress: OperationProgress) => void;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new BackupError({kind: 'cancelled'});
  }
}
