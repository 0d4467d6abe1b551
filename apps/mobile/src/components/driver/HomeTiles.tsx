import type { DriverProfile } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Meter, Row, Tile } from '../ui';
import { useAllowance } from './useAllowance';

interface Props {
  profile: DriverProfile;
  onCoverage: () => void;
  onAllowance: () => void;
}

export function HomeTiles({ profile, onCoverage, onAllowance }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { standing, tone, figure, plan, meter } = useAllowance(profile);
  return (
    <Row gap="md">
      <Tile
        icon="radius"
        value={format.km(profile.coverageKm)}
        title={t('driver.area.coverage')}
        subtitle={profile.baseLat === null ? t('driver.area.noBase') : (profile.baseLabel ?? '')}
        onPress={onCoverage}
      />
      {standing === 'subscribed' ? (
        <Tile
          icon="plan"
          tone={tone}
          title={t('driver.subscription.title')}
          subtitle={plan}
          onPress={onAllowance}
        />
      ) : (
        <Tile
          icon="ticket"
          tone={tone}
          value={figure}
          title={t('driver.allowance.title')}
          onPress={onAllowance}
        >
          <Meter {...meter} />
        </Tile>
      )}
    </Row>
  );
}
