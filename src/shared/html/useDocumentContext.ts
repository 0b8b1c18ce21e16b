import type { i18n as I18n } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '~/shared/i18n';
import { type GetExponent, useGetExponent, useProfile } from '~/shared/session';

/** What a document needs to format its text, dates and amounts outside React. */
export interface DocumentContext {
  i18n: I18n;
  /** The document's language, which can differ from the interface's. */
  language: Language;
  timeZone: string;
  getExponent: GetExponent;
}

export function useDocumentContext(language: Language): DocumentContext {
  const { i18n } = useTranslation();
  const { timeZone } = useProfile().business;
  const getExponent = useGetExponent();

  return useMemo(
    () => ({ i18n, language, timeZone, getExponent }),
    [getExponent, i18n, language, timeZone]
  );
}
