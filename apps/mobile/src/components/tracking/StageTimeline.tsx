import { isLive, STAGES } from '@rural-cargo/shared';
import type { StageEvent } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import type { BookingView } from '../../offline/views';
import { colors, radius, space, tint } from '../../theme';
import { STATUS_TONES } from '../booking/BookingPill';
import { Card, Icon, Row, Section, Stack, Text, type IconName } from '../ui';

type Milestone = StageEvent['stage'];

const ICONS: Record<Milestone, IconName> = {
  confirmed: 'handshake',
  picked_up: 'package-up',
  in_transit: 'truck-fast',
  arrived: 'market',
  delivered: 'package-check',
  cancelled: 'close',
};

interface StepProps {
  stage: Milestone;
  /** When the server recorded it. */
  at: string | undefined;
  pending: boolean;
  current: boolean;
  last: boolean;
}

function Step({ stage, at, pending, current, last }: StepProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const tone = STATUS_TONES[stage];
  const passed = !!at && !current;
  const ink = current ? tone : passed ? 'success' : 'secondary';
  const name = t(`common.bookingStatus.${stage}`);
  const when = at ? format.dayTime(at) : pending ? t('common.pending') : null;
  return (
    <Row
      accessible
      role="listitem"
      aria-label={`${name}, ${when ?? t('booking.notYet')}`}
      testID={`stage-${stage}`}
      gap="md"
      align="stretch"
    >
      <Stack gap="none" align="center">
        <View style={[styles.node, current && tint(tone), pending && styles.pending]}>
          <Icon name={pending ? 'clock' : passed ? 'check' : ICONS[stage]} size={18} color={ink} />
        </View>
        {!last && <View style={[styles.line, passed && styles.travelled]} />}
      </Stack>
      <Stack grow gap="none" style={[styles.words, !last && styles.spaced]}>
        <Text variant={at ? 'label' : 'body'} color={passed ? 'text' : ink}>
          {name}
        </Text>
        {when && (
          <Text variant="caption" color="secondary">
            {when}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

export function StageTimeline({ booking }: { booking: BookingView }): ReactElement | null {
  const { t } = useTranslation();
  const { status, events, pendingStages } = booking;
  if (!events.some(({ stage }) => stage === 'confirmed')) return null;

  const stages = isLive(status) ? STAGES : events.map(({ stage }) => stage);
  return (
    <Section title={t('booking.timeline')}>
      <Card testID="timeline">
        <View role="list">
          {stages.map((stage, index) => {
            const at = events.find((event) => event.stage === stage)?.at;
            return (
              <Step
                key={stage}
                stage={stage}
                at={at}
                pending={!at && pendingStages.some((queued) => queued.stage === stage)}
                current={stage === status}
                last={index === stages.length - 1}
              />
            );
          })}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  node: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.input,
  },
  pending: { borderStyle: 'dashed', borderColor: colors.secondary },
  line: { flex: 1, width: 2, minHeight: space.md, backgroundColor: colors.hairline },
  travelled: { backgroundColor: tint('success').borderColor },
  words: { paddingTop: space.xs },
  spaced: { paddingBottom: space.md },
});
