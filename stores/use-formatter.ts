import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/lib/format/formatter';
import { usePreferences } from '@/stores/use-preferences';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const { units } = usePreferences();
  return createFormatter(t, units);
}
