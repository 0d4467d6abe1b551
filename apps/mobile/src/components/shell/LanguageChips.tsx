import { LANGUAGES } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n';
import { changeLanguage } from '../../store/account';
import { ChipGroup } from '../ui';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageChips(): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup
      fill
      label={t('account.language')}
      options={OPTIONS}
      value={useLanguage()}
      onChange={(language) => void changeLanguage(language)}
    />
  );
}
