import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row } from '../ui';
import { PRODUCE, PRODUCE_KINDS, type Produce } from './produce';

const SHOWN_AT_FIRST = 5;

export function ProduceChips({ onPick }: { onPick: (kind: Produce) => void }): ReactElement {
  const { t } = useTranslation();
  const [all, setAll] = useState(false);
  return (
    <Row wrap align="stretch">
      {(all ? PRODUCE_KINDS : PRODUCE_KINDS.slice(0, SHOWN_AT_FIRST)).map((kind) => (
        <Chip
          key={kind}
          grow
          icon={PRODUCE[kind].icon}
          label={t(`produce.${kind}`)}
          onPress={() => onPick(kind)}
        />
      ))}
      {!all && (
        <Chip grow icon="chevron-down" label={t('load.items.more')} onPress={() => setAll(true)} />
      )}
    </Row>
  );
}
