import type { ReactNode } from 'react';
import { CreditLinks } from '../../components/CreditLinks';
import { useStrings } from '../../i18n/useLocale';
import { weatherCreditStrings } from './weather-credit.strings';

/** The data licence requires these links on every screen that shows weather. */
export function WeatherCredit({ isCentered }: { isCentered?: boolean }): ReactNode {
  const t = useStrings(weatherCreditStrings);
  return (
    <CreditLinks
      provider={{ label: t('provider'), url: 'https://open-meteo.com/' }}
      licence={{ label: t('licence'), url: 'https://creativecommons.org/licenses/by/4.0/' }}
      isCentered={isCentered}
    />
  );
}
