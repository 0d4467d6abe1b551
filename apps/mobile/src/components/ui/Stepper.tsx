import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="group" aria-label={label}>
      <IconButton
        icon="minus"
        color="accent"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text grow variant="heading" align="center" aria-live="polite">
        {format(value)}
      </Text>
      <IconButton
        icon="plus"
        color="accent"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}
