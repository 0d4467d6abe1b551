import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../i18n/error-message';
import type { Failure } from '../../services/api-error';
import { Banner } from '../ui';

/** Why an offer was refused, and what the driver can do next. */
export function OfferRefusal({ failure }: { failure: Failure }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = errorMessage(failure);
  switch (failure.code) {
    case 'offers_full_custom':
    case 'offers_full_preset':
      return <Banner tone="error" title={message} message={t('errors.offersFullNext')} />;
    case 'price_changed':
      return <Banner tone="error" message={t('driver.request.priceChanged')} />;
    case 'allowance_exhausted': {
      const onPress = (): void => navigation.navigate('Subscription');
      const action = { label: t('driver.allowance.seePlans'), onPress };
      return <Banner tone="error" message={message} action={action} />;
    }
    default:
      return <Banner tone="error" message={message} />;
  }
}
