import { createContext, useContext } from 'react';

import type { Translator } from '../services/i18n/translator';

export const TranslationContext = createContext<Translator | null>(null);

export function useTranslation(): Translator {
  const translator = useContext(TranslationContext);
  if (!translator) throw new Error('useTranslation requires a TranslationContext provider');
  return translator;
}
