import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { AppServices } from '../../services/appServices';
import type { GuardedStorage } from '../../store/guardedStorage';
import type { TableStorage } from '../../store/tableStorage';
import type { TaskQueue } from '../../store/taskQueue';
import type { AttemptRecord } from '../history/attempt';
import type { DeferredAttempt } from '../history/historyUpdates';
import type { RootState } from './rootReducer';

export type StoreServices = Pick<
  AppServices,
  'keyValueStorage' | 'temporaryFileStore' | 'clock' | 'idGenerator'
>;

export interface ThunkContext extends StoreServices {
  storage: GuardedStorage;
  tableStorage: TableStorage;
  /** Queues the writes for the current state now, ahead of those for any later change. */
  enqueueStateWrites(): void;
  /** Resolves to true once the current state is in storage, or to false when a write has failed. */
  saveState(): Promise<boolean>;
  /** Serialises attempts, and the changes to the profile that they belong to. */
  runHistoryTask: TaskQueue;
  /** Serialises the long operations on whole profiles: removal, backup and restore. */
  runMaintenanceTask: TaskQueue;
  /** The records of the page that the next attempt extends, by the id of each open history. */
  lastLogPages: Map<string, readonly AttemptRecord[]>;
  /** The attempts that started while their history could not be opened, by attempt id. */
  deferredAttempts: Map<string, DeferredAttempt>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
