import { formatRegNo } from '@rural-cargo/shared';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VehicleView } from '../../offline/views';
import { hindrance } from '../fleet/vehicle-state';
import { VehicleHeading } from '../fleet/VehicleHeading';
import { Field, useFormField } from '../form';
import { Card, Icon, Stack, Touchable } from '../ui';
import type { OfferingValues } from './offering-form';

interface Props {
  vehicles: readonly VehicleView[];
  /** A published trip or schedule keeps its vehicle. */
  fixed: boolean;
}

export function VehicleField({ vehicles, fixed }: Props): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<OfferingValues>();
  const { value, error } = useFormField<string>('vehicleId');
  const label = t('owner.form.vehicle');
  const chosen = vehicles.find(({ id }) => id === value);
  if (chosen && (fixed || vehicles.length === 1)) {
    return (
      <Card inset>
        <VehicleHeading vehicle={chosen} />
      </Card>
    );
  }

  const choose = ({ id, capacityKg }: VehicleView): void => {
    if (id !== value) void setValues({ ...values, vehicleId: id, capacityKg: String(capacityKg) });
  };
  return (
    <Field label={label} error={error}>
      <Card inset>
        <Stack role="radiogroup" aria-label={label}>
          {vehicles.map((vehicle) => {
            const why = hindrance(vehicle);
            const selected = vehicle === chosen;
            return (
              <Touchable
                key={vehicle.id}
                role="radio"
                namedByContent
                aria-checked={selected}
                label={[formatRegNo(vehicle.regNo), why && t(why)].filter(Boolean).join(', ')}
                disabled={!!why}
                onPress={() => choose(vehicle)}
              >
                <VehicleHeading
                  vehicle={vehicle}
                  detail={why ? t(why) : undefined}
                  right={
                    <Icon
                      name={selected ? 'radio-on' : 'circle'}
                      color={selected ? 'accent' : 'secondary'}
                      size={24}
                    />
                  }
                />
              </Touchable>
            );
          })}
        </Stack>
      </Card>
    </Field>
  );
}
