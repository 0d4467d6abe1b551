import { sharedFare, toGrams, toKg } from '@rural-cargo/shared';
import type { TripMatch } from '@rural-cargo/shared/wire';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { SubmitButton } from '../form';
import { Fact, Row, Stack, Text } from '../ui';
import { typedGrams } from './item-rows';
import type { LoadForm } from './load-form';

export function FareFooter({ match }: { match: TripMatch }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const grams = typedGrams(useFormikContext<LoadForm>().values.items);
  const excessKg = toKg(grams - toGrams(match.freeKg));
  return (
    <>
      <Row justify="between" testID="load-total">
        <Stack gap="none">
          <Text variant="caption" color="secondary">
            {t('booking.totalWeight')}
          </Text>
          <Text variant="heading" color={excessKg > 0 ? 'error' : 'text'}>
            {format.kg(toKg(grams))}
          </Text>
        </Stack>
        <Stack gap="none" align="end">
          <Text variant="caption" color="secondary">
            {t('booking.amount.estimate')}
          </Text>
          <Text variant="heading" color="price">
            {format.rupees(sharedFare(match.ratePerKg, grams))}
          </Text>
        </Stack>
      </Row>
      {excessKg > 0 && (
        <Row role="alert">
          <Fact
            icon="error"
            color="error"
            text={t('load.items.overCapacity', {
              free: format.kg(match.freeKg),
              excess: format.kg(excessKg),
            })}
          />
        </Row>
      )}
      <SubmitButton icon="check" label={t('load.items.submit')} disabled={excessKg > 0} />
    </>
  );
}
