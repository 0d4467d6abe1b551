import { toKg } from '@rural-cargo/shared';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useLastBooking } from '../../store/last-booking.store';
import type { FormStatus } from '../form/form-status';
import { Banner, Card, ListRow, type IconName } from '../ui';
import { isBegun, rowsOf, typedGrams, type ItemRow } from './item-rows';
import { EMPTY_LOAD, type LoadForm } from './load-form';
import { useItemSummary } from './useItemSummary';

interface OfferProps {
  icon: IconName;
  title: string;
  rows: ItemRow[];
  onPress: () => void;
}

function LoadOffer({ rows, ...offer }: OfferProps): ReactElement {
  const format = useFormat();
  const summary = useItemSummary();
  const names = summary(rows.filter(({ name }) => name !== ''));
  const grams = typedGrams(rows);
  const facts = [names, grams > 0 && format.kg(toKg(grams))].filter(Boolean);
  return (
    <Card inset tone="accent">
      <ListRow {...offer} subtitle={facts.join(' · ')} />
    </Card>
  );
}

/** Says that the rows came from a draft. While they are empty, offers the loads that could fill them. */
export function EarlierLoads(): ReactElement | null {
  const { t } = useTranslation();
  const { values, status, setFormikState } = useFormikContext<LoadForm>();
  const { last } = useLastBooking();
  const { items, note, setAside } = values;
  const fill = (load: Partial<LoadForm>): void =>
    setFormikState((state) => ({
      ...state,
      values: { ...state.values, ...load },
      errors: { ...state.errors, items: undefined },
      touched: { ...state.touched, items: undefined },
      status: undefined,
    }));

  if (items.some(isBegun)) {
    if (!(status as FormStatus<LoadForm>)?.restored?.items.some(isBegun)) return null;
    const startAfresh = (): void => fill({ ...EMPTY_LOAD, setAside: { items, note } });
    return (
      <Banner
        tone="neutral"
        icon="history"
        message={t('load.earlier.restored')}
        action={{ label: t('load.earlier.startAfresh'), onPress: startAfresh }}
      />
    );
  }
  const lastRows = last && rowsOf(last.items);
  return (
    <>
      {setAside && (
        <LoadOffer
          icon="history"
          title={t('load.earlier.use')}
          rows={setAside.items}
          onPress={() =>
            fill({ items: setAside.items, note: setAside.note || note, setAside: undefined })
          }
        />
      )}
      {lastRows && (
        <LoadOffer
          icon="repeat"
          title={t('load.earlier.sameAsLast')}
          rows={lastRows}
          onPress={() => fill({ items: lastRows })}
        />
      )}
    </>
  );
}
