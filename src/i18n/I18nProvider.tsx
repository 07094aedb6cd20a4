import { useLocales } from 'expo-localization';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useProvided } from '@/src/hooks/useProvided';
import { useServices } from '@/src/services/ServicesContext';
import { LANGUAGES, type Language } from './language';
import { createTranslator, type Translator } from './translator';

const LANGUAGE_KEY = 'maillon.language';

export type LanguageChoice = Language | 'phone';

interface I18nValue extends Translator {
  choice: LanguageChoice;
  choose: (choice: LanguageChoice) => void;
}

const I18nContext = createContext<I18nValue | null>(null);

const asLanguage = (code: string | null): Language | undefined =>
  LANGUAGES.find((language) => language === code);

export function I18nProvider({ children }: { children: ReactNode }): ReactElement {
  const { storage } = useServices();
  const [phoneLocale] = useLocales();
  const [choice, setChoice] = useState<LanguageChoice>('phone');
  const language = choice === 'phone' ? (asLanguage(phoneLocale.languageCode) ?? 'en') : choice;

  // When storage fails the phone's language serves, and the progress notice tells the user.
  useEffect(() => {
    storage.getItem(LANGUAGE_KEY).then(
      (stored) => setChoice(asLanguage(stored) ?? 'phone'),
      () => undefined,
    );
  }, [storage]);

  const value = useMemo(() => {
    function choose(next: LanguageChoice): void {
      setChoice(next);
      storage.setItem(LANGUAGE_KEY, next).catch(() => undefined);
    }
    return { ...createTranslator(language), choice, choose };
  }, [choice, language, storage]);

  return <I18nContext value={value}>{children}</I18nContext>;
}

export function useI18n(): I18nValue {
  return useProvided(I18nContext);
}
