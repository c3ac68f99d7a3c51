import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { commonStrings } from '../../locales/common';
import { recoveryStrings } from '../../locales/recovery';
import { useStrings } from '../../locales/stringTable';
import { useAppDispatch, useAppSelector } from '../appState/hooks';
import { selectStorageHealth } from './storageHealthSlice';
import { retryStorage } from './storageHealthThunks';

interface StorageRetry {
  buttonProps: { label: string; isBusy: boolean; onPress: () => void };
  /** Null unless the last retry failed. */
  failureMessage: string | null;
}

export function useStorageRetry(): StorageRetry {
  const { retry: label } = useStrings(commonStrings);
  const { retryFailed } = useStrings(recoveryStrings);
  const dispatch = useAppDispatch();
  const { isRetrying } = useAppSelector(selectStorageHealth);
  const [hasFailed, setHasFailed] = useState(false);

  async function retryAndReport(): Promise<void> {
    const isHealthy = await dispatch(retryStorage());
    setHasFailed(!isHealthy);
    if (!isHealthy) AccessibilityInfo.announceForAccessibility(retryFailed);
  }

  return {
    buttonProps: { label, isBusy: isRetrying, onPress: () => void retryAndReport() },
    failureMessage: hasFailed ? retryFailed : null,
  };
}
