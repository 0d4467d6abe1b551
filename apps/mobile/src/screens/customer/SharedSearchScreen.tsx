import { LIMITS, toKg, totalGrams } from '@rural-cargo/shared';
import type { TripMatch } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usualKg } from '../../components/items/item-rows';
import { MatchCard } from '../../components/search/MatchCard';
import { NoMatches } from '../../components/search/NoMatches';
import { SearchFields } from '../../components/search/SearchFields';
import { SearchStart } from '../../components/search/SearchStart';
import { hasPassed } from '../../components/search/trip-today';
import { useFreedSpace } from '../../components/search/useFreedSpace';
import { useSearchForm } from '../../components/search/useSearchForm';
import { ListScreen, Section } from '../../components/ui';
import { useLastBooking } from '../../store/last-booking.store';
import { withData } from '../../hooks/useRead';
import { useServerNow } from '../../hooks/useServerNow';
import { useTripSearch } from '../../hooks/useTripSearch';
import type { ScreenProps } from '../../navigation/routes';

export function SharedSearchScreen({
  route,
  navigation,
}: ScreenProps<'SharedSearch'>): ReactElement {
  const { t } = useTranslation();
  const form = useSearchForm(route.params);
  const { search } = form;
  const results = useTripSearch(form.tooNear ? null : search);
  const now = useServerNow();
  const { last } = useLastBooking();

  // Results that were saved on the phone can hold a vehicle that has since filled or gone by.
  const matches = useFreedSpace(search, results.data)?.filter(
    (match) => !hasPassed(match, now) && match.freeKg >= (search?.weightKg ?? LIMITS.minItemKg),
  );
  const offline = results.error?.code === 'offline';
  const usualLoadKg = last ? toKg(totalGrams(last.items)) : usualKg('quintal');
  const open = (match: TripMatch): void => {
    if (!search) return;
    const { pickup, drop } = search;
    navigation.navigate('ItemEntry', { match, pickup, drop, weightKg: form.typedKg });
  };

  return (
    <ListScreen
      title={t('common.hireType.shared')}
      query={withData(results, matches ?? (!search || form.tooNear || offline ? [] : undefined))}
      renderItem={(match) => (
        <MatchCard
          match={match}
          date={form.date}
          now={now}
          weightKg={search?.weightKg ?? Math.min(usualLoadKg, match.freeKg)}
          onPress={() => open(match)}
        />
      )}
      empty={
        search ? (
          <NoMatches form={form} search={search} result={results.first} offline={offline} />
        ) : (
          <SearchStart form={form} />
        )
      }
    >
      <SearchFields form={form} />
      {!!matches?.length && <Section title={t('load.search.found')} />}
    </ListScreen>
  );
}
