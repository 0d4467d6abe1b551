import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '../../theme';
import { IconButton } from './Button';
import { ConfirmHost } from './ConfirmHost';
import { FadeIn } from './FadeIn';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { SheetToastHost } from './ToastHost';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Fills the screen. */
  full?: boolean;
  /** Stays above the scrolling part, as a search box does. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** On the platform's Modal and not Paper's Portal, which would cut its content off from its form. */
export function Sheet({
  visible,
  title,
  onClose,
  children,
  full,
  header,
  footer,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        {!full && <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />}
        <FadeIn
          style={[
            styles.sheet,
            full ? styles.full : styles.raised,
            { paddingBottom: insets.bottom },
          ]}
        >
          <Stack style={styles.top}>
            <Row>
              <Text grow variant="heading" role="heading" aria-level={2}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            {header}
          </Stack>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <SheetToastHost />
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </FadeIn>
      </KeyboardAvoidingView>
      <ConfirmHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1, minHeight: space.xl },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    backgroundColor: colors.panel,
  },
  full: { flex: 1 },
  raised: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
  },
  top: { padding: space.lg, paddingBottom: space.md },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
