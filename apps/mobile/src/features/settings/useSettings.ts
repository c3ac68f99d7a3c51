import { useAppSelector } from '../appState/hooks';
import { selectSettings, type Settings } from './settingsSlice';

export function useSettings(): Settings {
  return useAppSelector(selectSettings);
}
