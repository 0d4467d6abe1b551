import { formatRegNo, LIMITS, type VehicleType } from '@rural-cargo/shared';
import type { Vehicle } from '@rural-cargo/shared/wire';
import { boolean, object } from 'yup';
import { choiceRule, numberRule, optionalNumberRule, regNoRule } from '../form/rules';

export interface VehicleValues {
  regNo: string;
  type: VehicleType | '';
  capacityKg: string;
  presetRatePerKm: string;
  presetRatePerKg: string;
  iDrive: boolean;
}

export const vehicleFormSchema = object({
  regNo: regNoRule,
  type: choiceRule<VehicleType>(),
  capacityKg: numberRule({ min: 1, max: LIMITS.capacityKg }),
  presetRatePerKm: optionalNumberRule({ min: 0, max: LIMITS.ratePerKm, decimals: 2 }).default(0),
  presetRatePerKg: optionalNumberRule({ min: 0, max: LIMITS.ratePerKg, decimals: 2 }).default(0),
  iDrive: boolean().default(false),
});

export function vehicleValues(vehicle: Vehicle | undefined, iDrive: boolean): VehicleValues {
  return {
    regNo: vehicle ? formatRegNo(vehicle.regNo) : '',
    type: vehicle?.type ?? '',
    capacityKg: String(vehicle?.capacityKg ?? ''),
    presetRatePerKm: String(vehicle?.presetRatePerKm || ''),
    presetRatePerKg: String(vehicle?.presetRatePerKg || ''),
    iDrive,
  };
}
