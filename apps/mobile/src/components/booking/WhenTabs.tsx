import type { When } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tabs } from '../ui';

const WHENS: When[] = ['upcoming', 'past'];

interface Props {
  value: When;
  onChange: (when: When) => void;
}

export function WhenTabs(props: Props): ReactElement {
  const { t } = useTranslation();
  const options = WHENS.map((value) => ({ value, label: t(`common.${value}`) }));
  return <Tabs label={t('common.when')} options={options} {...props} />;
}
