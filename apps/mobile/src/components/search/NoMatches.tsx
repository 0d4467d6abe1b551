import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@rural-cargo/shared';
import type { TripSearchResult } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLastSearch } from '../../hooks/useTripSearch';
import { useFormat } from '../../i18n/useFormat';
import type { TripSearch } from '../../offline/cache/queries';
import { findDraft, typedValues } from '../../store/draft.store';
import { replaceDraft } from '../form';
import { loadFor, SHARED_LOAD_DRAFT } from '../items/load-form';
import { FIXED_REQUEST_DRAFT } from '../request/fixed-form';
import { Button, Card, Chip, IconTile, Row, Stack, Text } from '../ui';
import { SampleSearch } from './SearchStart';
import type { SearchForm } from './useSearchForm';

interface Props {
  form: SearchForm;
  search: TripSearch;
  /** The first page of what the server found, if it was asked. */
  result: TripSearchResult | undefined;
  /** The search could not be made, for want of a network. */
  offline: boolean;
}

function carryToFixedRequest({ pickup, drop, date, weightKg }: TripSearch): Promise<boolean> {
  const begun = typedValues(FIXED_REQUEST_DRAFT);
  const load = loadFor(weightKg, findDraft(SHARED_LOAD_DRAFT)?.values, begun);
  const values = { ...begun, ...load, pickup, drop, date };
  return replaceDraft({ name: FIXED_REQUEST_DRAFT, values, copied: !begun });
}

function causeOf({
  form,
  result,
  offline,
}: Props): 'tooNear' | 'noNetwork' | 'gone' | 'none' | 'full' | 'noRoom' {
  if (form.tooNear) return 'tooNear';
  if (offline) return 'noNetwork';
  if (result?.items.length) return 'gone';
  if (result?.mostFreeKg === undefined) return 'none';
  return result.mostFreeKg === 0 ? 'full' : 'noRoom';
}

/** The usual result in a new district, so it always leads somewhere. */
export function NoMatches(props: Props): ReactElement {
  const { form, search, result, offline } = props;
  const { nearestDates = [], mostFreeKg = 0 } = result ?? {};
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const lastSearch = useLastSearch();
  const canGoBack = offline && lastSearch && lastSearch.date >= format.today();
  const next = canGoBack ? 'offline' : nearestDates.length > 0 ? 'otherDates' : 'noDates';
  const cause = causeOf(props);
  const weights = {
    weight: format.kg(search.weightKg ?? LIMITS.minItemKg),
    most: format.kg(mostFreeKg),
  };

  return (
    <Card testID="no-matches">
      <Row gap="md">
        <IconTile name={offline ? 'offline' : 'truck-off'} tone="neutral" />
        <Stack grow gap="none">
          <Text variant="label">
            {cause === 'noNetwork' ? t('common.noNetwork') : t(`load.search.${cause}`, weights)}
          </Text>
          <Text variant="caption" color="secondary">
            {t(`load.search.${next}`)}
          </Text>
        </Stack>
      </Row>
      {nearestDates.length > 0 && (
        <Row wrap align="stretch">
          {nearestDates.map((date) => (
            <Chip
              key={date}
              grow
              icon="calendar-check"
              label={format.day(date)}
              onPress={() => form.change({ date })}
            />
          ))}
        </Row>
      )}
      {mostFreeKg >= LIMITS.minItemKg && (
        <Button
          variant="secondary"
          icon="weight"
          label={t('load.search.sendLess', { weight: weights.most })}
          onPress={() => form.change({ weight: String(mostFreeKg) })}
        />
      )}
      {canGoBack && (
        <Button
          icon="history"
          label={t('load.search.last')}
          onPress={() => form.fill(lastSearch)}
        />
      )}
      <Button
        variant={next === 'noDates' ? 'primary' : 'secondary'}
        icon="truck"
        label={t('load.search.tryFixed')}
        onPress={async () => {
          if (await carryToFixedRequest({ ...search, weightKg: form.typedKg }))
            navigation.navigate('FixedRequest');
        }}
      />
      {!offline && nearestDates.length === 0 && <SampleSearch form={form} />}
    </Card>
  );
}
