import { formatRegNo } from '@rural-cargo/shared';
import type { Trip, WeeklySchedule } from '@rural-cargo/shared/wire';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceLabel } from '../../hooks/usePlaceLabel';
import { useFormat } from '../../i18n/useFormat';
import { Journey } from '../booking/Journey';
import { Fact, Row, Text } from '../ui';

interface Props {
  offering: Trip | WeeklySchedule;
  when: string;
  pill?: ReactNode;
}

/** What a trip and a weekly schedule have in common, for a card or a hero. */
export function OfferingSummary({ offering, when, pill }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = usePlaceLabel();
  const { vehicle, via } = offering;
  return (
    <>
      <Row wrap justify="between">
        <Text variant="label">{when}</Text>
        {pill}
      </Row>
      <Journey from={offering.origin} to={offering.destination} />
      {via.length > 0 && (
        <Fact
          icon="route"
          color="neutral"
          text={t('owner.route.viaPlaces', { places: via.map((place) => label(place)).join(', ') })}
        />
      )}
      <Row wrap justify="between">
        <Fact icon="truck" color="neutral" text={formatRegNo(vehicle.regNo)} />
        <Text variant="subheading" color="price">
          {t('common.perKg', { amount: format.rupees(offering.ratePerKg) })}
        </Text>
      </Row>
    </>
  );
}
