import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '~/shared/device';
import { type Language, LANGUAGES, useLanguage } from '~/shared/i18n';

/** The language last chosen for the account on this phone, else the interface's. */
export function useReceiptLanguage(accountId: string): [Language, (language: Language) => void] {
  const { keyValueStorage, crashReports } = useDevice();
  const queryClient = useQueryClient();
  const interfaceLanguage = useLanguage();
  const storageKey = `receiptLanguage/${accountId}`;
  const { data: storedCode } = useQuery({
    queryKey: [storageKey],
    queryFn: () => keyValueStorage.getItem(storageKey),
    staleTime: Infinity,
  });

  const changeLanguage = (language: Language): void => {
    queryClient.setQueryData([storageKey], language);
    keyValueStorage.setItem(storageKey, language).catch(crashReports.reportError);
  };
  return [LANGUAGES.find((code) => code === storedCode) ?? interfaceLanguage, changeLanguage];
}
