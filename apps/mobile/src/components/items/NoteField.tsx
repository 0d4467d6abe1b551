import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../form';

export function NoteField(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      name="note"
      label={t('load.items.note')}
      placeholder={t('load.items.notePrompt')}
    />
  );
}
