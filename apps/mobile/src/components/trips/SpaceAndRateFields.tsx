import { sharedFarePaise, toGrams, toPaise, toRupees } from '@rural-cargo/shared';
import type { Vehicle } from '@rural-cargo/shared/wire';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { SuggestedNumberField, typedNumber } from '../fleet/SuggestedNumberField';
import { DetailRow, Section } from '../ui';
import type { OfferingValues } from './offering-form';

const SHARES_OF_VEHICLE = [0.25, 0.5, 1];
const USUAL_RATES = [1, 1.5, 2, 3];

interface Props {
  vehicles: readonly Vehicle[];
  /** Any booking freezes the rate, and is the least space that can be offered. */
  bookedKg?: number;
}

export function SpaceAndRateFields({ vehicles, bookedKg = 0 }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { values } = useFormikContext<OfferingValues>();
  const most = vehicles.find(({ id }) => id === values.vehicleId)?.capacityKg ?? 0;
  const spaces = new Set(
    SHARES_OF_VEHICLE.map((share) => Math.max(bookedKg, Math.floor(most * share))),
  );
  const fullLoadPaise = sharedFarePaise(
    toPaise(typedNumber(values.ratePerKg)),
    toGrams(typedNumber(values.capacityKg)),
  );
  return (
    <Section title={t('owner.form.spaceAndRate')}>
      <SuggestedNumberField
        name="capacityKg"
        label={t('owner.form.space')}
        suffix={t('common.unit.kg')}
        suggestions={[...spaces].filter((kg) => kg > 0)}
        format={format.number}
      />
      {bookedKg === 0 && (
        <SuggestedNumberField
          name="ratePerKg"
          label={t('owner.form.rate')}
          prefix="₹"
          suggestions={USUAL_RATES}
          format={format.rupees}
        />
      )}
      {fullLoadPaise > 0 && (
        <DetailRow
          label={t('owner.form.fullLoad')}
          value={format.rupees(toRupees(fullLoadPaise))}
          color="price"
        />
      )}
    </Section>
  );
}
