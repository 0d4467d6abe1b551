import { VEHICLE_TYPES, type VehicleType } from '@rural-cargo/shared';
import type { RequestPreview } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { colors, radius, space, tint } from '../../theme';
import { VehicleArt } from '../booking/VehicleArt';
import { usualKg } from '../items/item-rows';
import { Icon, Row, Stack, Text, Touchable } from '../ui';
import { reachOf } from './reach';

const USUAL_LOAD_KG: Record<VehicleType, number> = { tempo: 750, 'mini-truck': 2000, truck: 9000 };

interface Props {
  value: VehicleType;
  onChange: (type: VehicleType) => void;
  preview: RequestPreview | undefined;
}

export function VehicleTypeChoice({ value, onChange, preview }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('customer.request.vehicleType')}>
      {VEHICLE_TYPES.map((type) => {
        const chosen = type === value;
        const name = t(`common.vehicleType.${type}`);
        const load = t('customer.request.usualLoad', {
          weight: format.kg(USUAL_LOAD_KG[type]),
          bags: t('common.quantity.bag', { count: USUAL_LOAD_KG[type] / usualKg('bag') }),
        });
        const count = preview && reachOf(preview, type).able;
        const nearby =
          preview &&
          (count ? t('customer.request.canCome', { count }) : t('customer.request.noneCanCome'));
        return (
          <Touchable
            key={type}
            namedByContent
            role="radio"
            aria-checked={chosen}
            label={[name, load, nearby].filter(Boolean).join(', ')}
            onPress={() => onChange(type)}
            style={[styles.choice, chosen && styles.chosen]}
          >
            <VehicleArt type={type} width={72} />
            <Stack grow gap="none">
              <Row wrap align="baseline" style={styles.heading}>
                <Text variant="label">{name}</Text>
                {nearby && (
                  <Text variant="caption" weight="semibold" color={count ? 'success' : 'neutral'}>
                    {nearby}
                  </Text>
                )}
              </Row>
              <Text variant="caption" color="neutral">
                {load}
              </Text>
            </Stack>
            <Icon
              name={chosen ? 'radio-on' : 'circle'}
              size={24}
              color={chosen ? 'accent' : 'secondary'}
            />
          </Touchable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { ...tint('accent'), borderColor: colors.accent },
  heading: { rowGap: 0 },
});
