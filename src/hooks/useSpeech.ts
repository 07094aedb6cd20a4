import { useEffect } from 'react';
import { useI18n } from '@/src/i18n/I18nProvider';
import { useServices } from '@/src/services/ServicesContext';

/** Speaks `text` for as long as it is given. A new text cuts the last one off. */
export function useSpeech(text: string | undefined): void {
  const { speech } = useServices();
  const { locale } = useI18n();
  useEffect(() => {
    if (!text) return;
    try {
      speech.speak(text, locale);
    } catch {
      // All that is spoken is on screen too, so a phone without a voice loses nothing.
    }
    return () => speech.stop();
  }, [locale, speech, text]);
}
