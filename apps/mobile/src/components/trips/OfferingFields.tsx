import type { Vehicle } from '@rural-cargo/shared/wire';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../ui';
import { DepartureField } from './DepartureField';
import { RouteFields } from './RouteFields';
import { VehicleField } from './VehicleField';

interface Props {
  vehicles: readonly Vehicle[];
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
