import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getFormatter, type I18n } from './i18n';
import { usePlatform } from '../platform/PlatformContext';

export function useI18n(): I18n {
  const { t } = useTranslation();
  const { locale } = usePlatform();
  return useMemo(() => ({ t, format: getFormatter(locale) }), [locale, t]);
}
