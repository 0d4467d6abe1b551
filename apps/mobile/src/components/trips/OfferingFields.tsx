import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { VehicleView } from '../../offline/views';
import { Section } from '../ui';
import { DepartureField } from './DepartureField';
import { RouteFields } from './RouteFields';
import { VehicleField } from './VehicleField';

interface Props {
  vehicles: readonly VehicleView[];
  editing: boolean;
  /** The date of a trip, or the weekdays of a schedule. */
  children: ReactNode;
}

/** Which vehicle goes where, and when. */
export function OfferingFields({ vehicles, editing, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <VehicleField vehicles={vehicles} fixed={editing} />
      <RouteFields />
      <Section title={t('owner.form.when')}>
        {children}
        <DepartureField />
      </Section>
    </>
  );
}
