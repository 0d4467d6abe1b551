import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm } from '../ui';

interface Props {
  /** What is discarded. */
  title: string;
  /** What the question says will follow. */
  effect: string;
  onDiscard: () => Promise<void>;
}

export function DiscardButton({ title, effect, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const [discarding, setDiscarding] = useState(false);
  const label = t('offline.discard');

  const ask = async (): Promise<void> => {
    const question = { title: t('offline.discardTitle'), message: effect, confirmLabel: label };
    if (!(await confirm({ ...question, danger: true }))) return;
    setDiscarding(true);
    await onDiscard();
    setDiscarding(false);
  };

  return (
    <Button
      compact
      variant="secondary"
      icon="delete"
      label={label}
      accessibilityLabel={`${label}: ${title}`}
      loading={discarding}
      onPress={() => void ask()}
    />
  );
}
