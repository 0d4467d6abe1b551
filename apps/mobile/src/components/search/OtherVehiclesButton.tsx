import { indiaDate, LIMITS, toKg } from '@rural-cargo/shared';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveForms } from '../../hooks/useLeaveForms';
import { typedGrams } from '../items/item-rows';
import type { LoadForm } from '../items/load-form';
import { Button } from '../ui';
import type { TripChoice } from './ChosenTrip';

/** Searches for the weight in the form, so that its draft fills the next vehicle's form. */
export function OtherVehiclesButton({ choice }: { choice: TripChoice }): ReactElement {
  const { t } = useTranslation();
  const leaveFor = useLeaveForms();
  const { items } = useFormikContext<LoadForm>().values;
  const search = (): void => {
    const { match, pickup, drop } = choice;
    const kg = toKg(typedGrams(items));
    const weightKg = kg >= LIMITS.minItemKg && kg <= LIMITS.capacityKg ? kg : undefined;
    const date = indiaDate(Date.parse(match.pickupAt));
    leaveFor('SharedSearch', { pickup, drop, date, weightKg });
  };
  return <Button icon="search" label={t('load.gone.others')} onPress={search} />;
}
