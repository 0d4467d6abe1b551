import { formatRegNo, parseRegNo, VEHICLE_TYPES, type VehicleType } from '@rural-cargo/shared';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { colors, radius, space, tint } from '../../theme';
import { VehicleArt } from '../booking/VehicleArt';
import { Field, NumberField, TextField, useFormField } from '../form';
import { Card, Row, Section, SwitchRow, Text, Touchable } from '../ui';
import { PresetRateExample } from './PresetRateExample';
import { SuggestedNumberField, typedNumber } from './SuggestedNumberField';
import type { VehicleValues } from './vehicle-form';

const USUAL_CAPACITIES_KG: Record<VehicleType, number[]> = {
  tempo: [500, 750, 1000],
  'mini-truck': [1000, 1500, 2500],
  truck: [5000, 9000, 16_000],
};

export function VehicleFields({ isNew }: { isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, setFieldValue } = useFormikContext<VehicleValues>();
  const regNo = formatRegNo(parseRegNo(values.regNo) ?? '');
  const isReadAnotherWay = regNo !== '' && regNo !== values.regNo;
  return (
    <>
      <TextField
        name="regNo"
        label={t('owner.vehicle.regNo')}
        icon="plate"
        placeholder="MH 15 AB 1234"
        hint={
          isReadAnotherWay ? t('owner.vehicle.readAs', { regNo }) : t('owner.vehicle.regNoHint')
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <TypeField />
      <SuggestedNumberField
        name="capacityKg"
        label={t('owner.vehicle.capacity')}
        suffix={t('common.unit.kg')}
        suggestions={values.type ? USUAL_CAPACITIES_KG[values.type] : []}
        format={format.number}
      />
      {isNew && (
        <Card>
          <SwitchRow
            icon="driver"
            label={t('owner.driver.me')}
            subtitle={t('owner.driver.meHint')}
            value={values.iDrive}
            onChange={(iDrive) => void setFieldValue('iDrive', iDrive)}
          />
        </Card>
      )}
      <Section title={t('owner.vehicle.rates')}>
        <Text variant="caption" color="secondary">
          {t('owner.vehicle.ratesHint')}
        </Text>
        <Row gap="md">
          <NumberField grow name="presetRatePerKm" label={t('owner.vehicle.perKm')} prefix="₹" />
          <NumberField grow name="presetRatePerKg" label={t('owner.vehicle.perKg')} prefix="₹" />
        </Row>
        <PresetRateExample
          perKm={typedNumber(values.presetRatePerKm)}
          perKg={typedNumber(values.presetRatePerKg)}
          kg={typedNumber(values.capacityKg)}
        />
      </Section>
    </>
  );
}

function TypeField(): ReactElement {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<VehicleValues['type']>('type');
  const label = t('owner.vehicle.type');
  return (
    <Field label={label} error={error}>
      <Row align="stretch" role="radiogroup" aria-label={label}>
        {VEHICLE_TYPES.map((type) => (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === value}
            label={t(`common.vehicleType.${type}`)}
            onPress={() => setValue(type)}
            style={[styles.type, type === value && styles.chosen]}
          >
            <VehicleArt type={type} width={72} />
            <Text variant="label" align="center" color={type === value ? 'accent' : 'text'}>
              {t(`common.vehicleType.${type}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  type: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  chosen: { ...tint('accent'), borderColor: colors.accent },
});
