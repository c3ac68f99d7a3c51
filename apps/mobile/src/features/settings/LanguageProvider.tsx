import { useLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { LanguageContext } from '../../locales/stringTable';
import { useAppSelector } from '../appState/hooks';
import { selectLanguage } from './preferencesSlice';

/** Provides the chosen language, or else Chinese on a Chinese device and English on any other. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const setting = useAppSelector(selectLanguage);
  const [deviceLocale] = useLocales();
  const deviceLanguage = deviceLocale.languageCode === 'zh' ? 'zh' : 'en';
  return (
    <LanguageContext value={setting === 'system' ? deviceLanguage : setting}>{children}</LanguageContext>
  );
}
