import { formatRegNo } from '@rural-cargo/shared';
import type { When } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingCard } from '../../components/booking/BookingCard';
import { contactName } from '../../components/booking/contact-name';
import { SentOfferCard } from '../../components/driver/SentOfferCard';
import { EmptyState, Fact, ListScreen, Tabs } from '../../components/ui';
import { useBookings } from '../../hooks/useBookings';
import { useOpenJob } from '../../hooks/useOpenJob';
import { useSentOffers } from '../../hooks/useSentOffers';

const TABS = ['upcoming', 'offers', 'past'] as const;
type Tab = (typeof TABS)[number];

interface Frame {
  title: string;
  subtitle: string;
  empty: ReactElement;
  children: ReactElement;
}

export function OwnerWorkScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('upcoming');
  const title = t('owner.work.title');
  const frame: Frame = {
    title,
    subtitle: t('owner.work.subtitle'),
    empty: (
      <EmptyState
        icon={tab === 'offers' ? 'quote' : 'briefcase'}
        title={t(`owner.work.none.${tab}`)}
        message={t(`owner.work.next.${tab}`)}
      />
    ),
    children: (
      <Tabs
        label={title}
        options={TABS.map((value) => ({ value, label: t(`owner.work.tab.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    ),
  };
  return tab === 'offers' ? <Offers {...frame} /> : <Jobs when={tab} {...frame} />;
}

function Offers(frame: Frame): ReactElement {
  return (
    <ListScreen
      {...frame}
      query={useSentOffers('owner')}
      renderItem={(offer) => <SentOfferCard offer={offer} as="owner" />}
    />
  );
}

function Jobs({ when, ...frame }: Frame & { when: When }): ReactElement {
  const { t } = useTranslation();
  const openJob = useOpenJob();
  return (
    <ListScreen
      {...frame}
      query={useBookings({ as: 'owner', when })}
      renderItem={(job) => (
        <BookingCard
          booking={job}
          party="customer"
          onPress={() => openJob(job)}
          footer={
            job.vehicle && (
              <Fact
                icon="truck"
                text={[formatRegNo(job.vehicle.regNo), job.driver && contactName(job.driver, t)]
                  .filter(Boolean)
                  .join(' · ')}
              />
            )
          }
        />
      )}
    />
  );
}
