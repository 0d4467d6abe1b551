import { HIRE_TYPES, type HireType } from '@rural-cargo/shared';
import type { When } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerBookingCard } from '../../components/booking/CustomerBookingCard';
import { WhenTabs } from '../../components/booking/WhenTabs';
import { ChipGroup, EmptyState, ListScreen } from '../../components/ui';
import { useBookings } from '../../hooks/useBookings';
import type { ScreenProps } from '../../navigation/routes';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const [when, setWhen] = useState<When>('upcoming');
  const [type, setType] = useState<HireType | 'all'>('all');
  const bookings = useBookings({
    as: 'customer',
    when,
    hireType: type === 'all' ? undefined : type,
  });

  return (
    <ListScreen
      title={t('customer.history.title')}
      query={bookings}
      renderItem={(booking) => <CustomerBookingCard booking={booking} />}
      empty={
        <EmptyState
          icon="history"
          title={t(`customer.history.${when}`)}
          action={{
            icon: 'plus',
            label: t('customer.history.send'),
            onPress: () => navigation.navigate(type === 'fixed' ? 'FixedRequest' : 'SharedSearch'),
          }}
        />
      }
    >
      <WhenTabs value={when} onChange={setWhen} />
      <ChipGroup
        fill
        label={t('customer.history.hireType')}
        options={[
          { value: 'all' as const, label: t('common.all') },
          ...HIRE_TYPES.map((value) => ({ value, label: t(`common.hireType.${value}`) })),
        ]}
        value={type}
        onChange={setType}
      />
    </ListScreen>
  );
}
