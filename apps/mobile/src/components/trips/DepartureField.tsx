import { indiaDate, indiaInstant } from '@rural-cargo/shared';
import { pathLengthKm } from '@rural-cargo/shared/geo';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { TimeField } from '../form';
import type { OfferingValues } from './offering-form';
import { roughTravelMs, stopsOf } from './route-plan';

/** The departure time, with the arrival that follows from it. */
export function DepartureField(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { values } = useFormikContext<OfferingValues & { date?: string }>();
  const km = pathLengthKm(stopsOf(values));

  const arrival = (): string => {
    const date = values.date ?? format.today();
    const at = indiaInstant(date, values.time).getTime() + roughTravelMs(km);
    const showsDay = values.date && indiaDate(at) !== date;
    return t('owner.route.arrives', { time: showsDay ? format.dayTime(at) : format.time(at) });
  };
  return (
    <TimeField
      name="time"
      label={t('owner.form.time')}
      hint={values.time && km > 0 ? arrival() : undefined}
    />
  );
}
