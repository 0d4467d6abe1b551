import type { Offer } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import { Text } from '../ui';
import { outcomeOf } from './request-state';

export function OfferOutcome({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  return <Text>{t(`driver.offer.outcome.${outcomeOf(offer, useServerNow())}`)}</Text>;
}
