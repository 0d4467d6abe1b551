import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { DateChips, Input } from '../form';
import { Fact, Row, Stack, Text } from '../ui';
import { JourneyFields } from './JourneyFields';
import type { SearchForm } from './useSearchForm';

export function SearchFields({ form }: { form: SearchForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack>
      <JourneyFields
        pickup={form.pickup}
        drop={form.drop}
        dropError={form.samePlace ? t('customer.journey.samePlace') : undefined}
        onPickup={(pickup) => form.change({ pickup })}
        onDrop={(drop) => form.change({ drop })}
      />
      <DateChips
        hideLabel
        label={t('customer.journey.date')}
        value={form.date}
        onChange={(date) => form.change({ date })}
      />
      {form.passedDate && (
        <Row role="status">
          <Fact
            icon="warning"
            color="warning"
            text={t('load.search.datePassed', { date: format.date(form.passedDate) })}
          />
        </Row>
      )}
      <Row gap="md">
        <Text grow color="neutral" aria-hidden>
          {t('load.search.weight')}
        </Text>
        <Input
          grow
          hideLabel
          label={t('load.search.weight')}
          suffix={t('common.unit.kg')}
          inputMode="decimal"
          autoComplete="off"
          value={form.weight}
          error={form.weightError}
          onChangeText={(weight) => form.change({ weight })}
        />
      </Row>
    </Stack>
  );
}
