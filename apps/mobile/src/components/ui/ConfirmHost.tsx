import { useEffect, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { useConfirmations } from './confirm';
import { FadeIn } from './FadeIn';
import { IconTile } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const id = useId();
  useEffect(() => {
    useConfirmations.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () =>
      useConfirmations.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);
  const asked = useConfirmations((state) => (state.hosts.at(-1) === id ? state.asked : null));
  if (!asked) return null;

  const decline = (): void => asked.answer(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={asked.title}
      onRequestClose={decline}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.centre}
      >
        <FadeIn style={styles.width}>
          <Card gap="xl" style={styles.dialog}>
            <Stack align="center">
              <IconTile
                name={asked.icon ?? (asked.danger ? 'warning' : 'help')}
                tone={asked.danger ? 'error' : 'accent'}
                size={52}
              />
              <Text variant="heading" align="center" role="heading" aria-level={2}>
                {asked.title}
              </Text>
              {asked.message ? (
                <Text color="secondary" align={asked.message.includes('\n') ? undefined : 'center'}>
                  {asked.message}
                </Text>
              ) : null}
            </Stack>
            <Row>
              <Button
                grow
                variant={asked.doubtful ? 'primary' : 'secondary'}
                label={asked.cancelLabel ?? t('common.goBack')}
                onPress={decline}
              />
              <Button
                grow
                variant={asked.danger ? 'danger' : asked.doubtful ? 'secondary' : 'primary'}
                label={asked.confirmLabel}
                onPress={() => asked.answer(true)}
              />
            </Row>
          </Card>
        </FadeIn>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  width: { width: '100%', maxWidth: 400 },
  dialog: { paddingTop: space.xl, borderColor: colors.outline, backgroundColor: colors.panel },
});
