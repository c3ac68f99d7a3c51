import { useRef, useState } from 'react';
import type { ReadableFile } from '../../services/appServices';
import { deleteExpiredFiles } from '../../services/deleteExpiredFiles';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../appState/hooks';
import { attributeFailure, BackupError, type BackupErrorReason } from './backupError';
import type { ProgressListener } from './backupFormat';
import { createBackup } from './createBackup';
import { type BackupSummary, inspectBackup } from './inspectBackup';
import { restoreBackup } from './restoreBackup';

export type BackupTask = 'creating' | 'inspecting' | 'restoring';
type Operation = 'backUp' | 'restore';
type FailureReason = BackupErrorReason | 'empty' | 'sharingFailed' | 'unexpected';

export type BackupState =
  | { status: 'idle' }
  | { status: 'running'; task: BackupTask; fraction: number }
  | { status: 'shared'; isComplete: boolean }
  | { status: 'inspected'; file: ReadableFile; summary: BackupSummary }
  | { status: 'restored'; profileCount: number }
  | { status: 'failed'; operation: Operation; reason: FailureReason };

interface Backup {
  state: BackupState;
  shareBackup: () => void;
  pickBackup: () => void;
  confirmRestore: (file: ReadableFile, summary: BackupSummary) => void;
  cancelRestore: () => void;
}

export function useBackup(): Backup {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<BackupState>({ status: 'idle' });
  const isRunningRef = useRef(false);

  /** Ignores a call while another is running, so that a double tap restores once. */
  async function runOperation(operation: Operation, run: () => Promise<BackupState>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState(
      await run().catch((error: unknown): BackupState => {
        return {
          status: 'failed',
          operation,
          reason: error instanceof BackupError ? error.reason : 'unexpected',
        };
      }),
    );
    isRunningRef.current = false;
  }

  /** The listener renders once for each whole percent, however often it is called. */
  function startTask(task: BackupTask): ProgressListener {
    let shownFraction = 0;
    setState({ status: 'running', task, fraction: 0 });
    return (exactFraction) => {
      const fraction = Math.floor(exactFraction * 100) / 100;
      if (!(fraction > shownFraction)) return;
      shownFraction = fraction;
      setState({ status: 'running', task, fraction });
    };
  }

  async function createAndShareFile(): Promise<BackupState> {
    const onProgress = startTask('creating');
    await deleteExpiredFiles(services);
    const { uri, skippedCount } = await dispatch(createBackup(onProgress));
    setState({ status: 'idle' });
    return services.fileSharer.shareFile(uri, 'application/json').then(
      () => ({ status: 'shared', isComplete: skippedCount === 0 }),
      () => ({ status: 'failed', operation: 'backUp', reason: 'sharingFailed' }),
    );
  }

  async function pickAndInspectFile(): Promise<BackupState> {
    const file = await attributeFailure('unreadableFile', services.filePicker.pickFile());
    if (!file) return { status: 'idle' };
    const summary = await dispatch(inspectBackup(file, startTask('inspecting')));
    if (summary.profiles.length === 0) return { status: 'failed', operation: 'restore', reason: 'empty' };
    return { status: 'inspected', file, summary };
  }

  async function restoreFile(file: ReadableFile, summary: BackupSummary): Promise<BackupState> {
    await dispatch(restoreBackup(file, summary, startTask('restoring')));
    return { status: 'restored', profileCount: summary.profiles.length };
  }

  return {
    state,
    shareBackup: () => void runOperation('backUp', createAndShareFile),
    pickBackup: () => void runOperation('restore', pickAndInspectFile),
    confirmRestore: (file, summary) => void runOperation('restore', () => restoreFile(file, summary)),
    cancelRestore: () => setState({ status: 'idle' }),
  };
}
