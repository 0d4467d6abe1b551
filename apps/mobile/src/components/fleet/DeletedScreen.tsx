import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../ui';

interface Props {
  kind: 'vehicle' | 'schedule';
  onSeeOthers: () => void;
}

/** Stands in for a record that was deleted while its screen was open, or before a link to it was followed. */
export function DeletedScreen({ kind, onSeeOthers }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t(`owner.${kind}.title`)}>
      <EmptyState
        icon="delete"
        title={t(`owner.${kind}.gone`)}
        action={{ label: t(`owner.${kind}s.title`), onPress: onSeeOthers }}
      />
    </Screen>
  );
}
