import {
  fitsCharacters,
  groupDigits,
  LIMITS,
  parseNumber,
  parsePhone,
  parseRegNo,
} from '@rural-cargo/shared';
import { mixed, number, string, type MixedSchema, type NumberSchema, type StringSchema } from 'yup';
import { i18n } from '../../i18n';

// Messages are functions, so that they are made in the language of the moment.
const required = (): string => i18n.t('form.required');

export function optionalTextRule(most: number): StringSchema<string, object, '', 'd'> {
  return string()
    .trim()
    .defined()
    .default('')
    .test(
      'length',
      () => i18n.t('form.tooLong', { most }),
      (text) => fitsCharacters(text, most),
    );
}

export function textRule(most: number): StringSchema<string, object, '', 'd'> {
  return optionalTextRule(most).required(required);
}

interface Range {
  min: number;
  max: number;
  decimals?: number;
}

export function optionalNumberRule({
  min,
  max,
  decimals = 3,
}: Range): NumberSchema<number | undefined> {
  return number()
    .transform((_, typed: unknown) => {
      if (typeof typed !== 'string') return typed;
      const parsed = parseNumber(typed);
      if (parsed.ok) return parsed.value;
      return parsed.reason === 'empty' ? undefined : NaN;
    })
    .typeError(({ originalValue }) => {
      const parsed = parseNumber(String(originalValue));
      return i18n.t(
        !parsed.ok && parsed.reason === 'ambiguous_comma'
          ? 'form.ambiguousComma'
          : 'form.notANumber',
      );
    })
    .min(min, () => i18n.t('form.atLeast', { least: groupDigits(String(min)) }))
    .max(max, () => i18n.t('form.atMost', { most: groupDigits(String(max)) }))
    .test(
      'decimals',
      () => i18n.t('form.decimals', { places: decimals }),
      (value) => value === undefined || Number(value.toFixed(decimals)) === value,
    );
}

export function numberRule(range: Range): NumberSchema<number> {
  return optionalNumberRule(range).required(required);
}

export function rupeesRule({
  min = 0.01,
  max = LIMITS.amount,
}: Partial<Range> = {}): NumberSchema<number> {
  return numberRule({ min, max, decimals: 2 });
}

function typedRule(
  parse: (typed: string) => string | null,
  key: 'form.phone' | 'form.regNo',
): StringSchema<string> {
  const message = (): string => i18n.t(key);
  return string()
    .transform((typed: string) => parse(typed) ?? typed)
    .required(message)
    .test('form', message, (text) => !text || parse(text) !== null);
}

/** Casts to +91 and ten digits. */
export const phoneRule = typedRule(parsePhone, 'form.phone');

export const regNoRule = typedRule(parseRegNo, 'form.regNo');

/** Anything that is picked and not typed: a chip, a date, a time, a place. */
export function choiceRule<Value extends NonNullable<unknown>>(): MixedSchema<Value> {
  return mixed<Value>()
    .transform((value: unknown) => (value === '' ? undefined : value))
    .required(() => i18n.t('form.choose')) as MixedSchema<Value>;
}
