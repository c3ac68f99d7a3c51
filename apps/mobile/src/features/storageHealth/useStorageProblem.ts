import { recoveryStrings } from '../../locales/recovery';
import { useStrings } from '../../locales/stringTable';
import { useAppSelector } from '../appState/hooks';
import { selectStorageHealth } from './storageHealthSlice';

export interface StorageProblem {
  /** Changes when the problem does, but not with the language. */
  id: string;
  title: string;
  message: string;
}

/** Null while storage is healthy. Unsaved work takes precedence, because only it can be lost. */
export function useStorageProblem(): StorageProblem | null {
  const strings = useStrings(recoveryStrings);
  const { unreadableParts, isUnavailable, hasFailedWrite } = useAppSelector(selectStorageHealth);
  if (hasFailedWrite) {
    return { id: 'failedWrite', title: strings.failedWriteTitle, message: strings.failedWriteMessage };
  }
  if (isUnavailable) {
    return { id: 'unavailable', title: strings.unreadableTitle, message: strings.unavailableMessage };
  }
  if (unreadableParts.length === 0) return null;
  return {
    id: unreadableParts.join(),
    title: strings.unreadableTitle,
    message: strings.unreadableMessage(unreadableParts.map((part) => strings.parts[part])),
  };
}
