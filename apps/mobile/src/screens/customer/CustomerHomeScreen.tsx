import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerBookingCard } from '../../components/booking/CustomerBookingCard';
import { Banner, EmptyState, Hero, ListScreen, Row, Section, Tile } from '../../components/ui';
import { useBookings } from '../../hooks/useBookings';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';

export function CustomerHomeScreen({ navigation }: ScreenProps<'CustomerHome'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const upcoming = useBookings({ as: 'customer', when: 'upcoming' });
  const count =
    upcoming.data?.filter(({ expectedStatus }) => expectedStatus !== 'cancelled').length ?? 0;

  return (
    <ListScreen
      title={t('common.home')}
      subtitle={t('common.role.customer')}
      query={upcoming}
      renderItem={(booking) => <CustomerBookingCard booking={booking} />}
      empty={
        <EmptyState
          icon="truck-delivery"
          title={t(upcoming.neverBooked ? 'customer.home.empty' : 'customer.history.upcoming')}
          message={t('customer.home.emptyNext')}
        />
      }
    >
      <Hero
        icon="sprout"
        title={t('customer.home.greeting', { name: user.name })}
        subtitle={t('customer.home.question')}
        figure={count > 0 ? `${count}${upcoming.hasMore ? '+' : ''}` : undefined}
        figureLabel={t('customer.home.count', { count })}
      />
      {user.deletionRequestedAt && (
        <Banner tone="warning" message={t('errors.deletion_requested')} />
      )}
      <Row gap="md">
        <Tile
          icon="people"
          title={t('common.hireType.shared')}
          subtitle={t('customer.home.shared')}
          onPress={() => navigation.navigate('SharedSearch')}
        />
        <Tile
          icon="truck"
          title={t('common.hireType.fixed')}
          subtitle={t('customer.home.fixed')}
          onPress={() => navigation.navigate('FixedRequest')}
        />
      </Row>
      <Section
        title={t('customer.home.upcoming')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('History') }}
      />
    </ListScreen>
  );
}
