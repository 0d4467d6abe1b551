import type { Place } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceField } from '../places/PlaceField';

interface Props {
  pickup: Place | null;
  drop: Place | null;
  onPickup: (place: Place) => void;
  onDrop: (place: Place) => void;
  pickupError?: string;
  dropError?: string;
}

export function JourneyFields({ pickup, drop, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PlaceField
        testID="pickup"
        purpose="pickup"
        label={t('customer.journey.pickup')}
        value={pickup}
        near={pickup}
        error={props.pickupError}
        onChange={props.onPickup}
      />
      <PlaceField
        testID="drop"
        purpose="destination"
        label={t('customer.journey.drop')}
        value={drop}
        near={pickup}
        error={props.dropError}
        onChange={props.onDrop}
      />
    </>
  );
}
