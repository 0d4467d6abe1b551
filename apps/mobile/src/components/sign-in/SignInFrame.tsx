import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, space, withOpacity } from '../../theme';
import { Wordmark } from '../shell/Wordmark';
import { Card, Stack, Text } from '../ui';
import { FadeIn } from '../ui/FadeIn';
import { Glow } from '../ui/Glow';
import { Page } from '../ui/Page';

interface Props {
  title: string;
  subtitle: string;
  children: ReactNode;
  above?: ReactNode;
  below?: ReactNode;
}

export function SignInFrame({ title, subtitle, children, above, below }: Props): ReactElement {
  const { t } = useTranslation();
  const discs = (
    <>
      <Glow color={colors.accent} opacity={0.3} x={0.95} y={0.08} reach={0.6} />
      <Glow color={colors.info} opacity={0.2} x={0} y={0.82} reach={0.55} />
    </>
  );
  return (
    <Page backdrop={discs}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroll}>
        <FadeIn style={styles.content}>
          <Stack align="center" style={styles.brand}>
            <Wordmark size={52} />
            <Text color="neutral" align="center">
              {t('account.tagline')}
            </Text>
          </Stack>
          {above}
          <Card gap="lg" style={styles.card}>
            <Stack gap="xs">
              <Text variant="title" role="heading" aria-level={1}>
                {title}
              </Text>
              <Text color="secondary">{subtitle}</Text>
            </Stack>
            {children}
          </Card>
          {below}
        </FadeIn>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1, justifyContent: 'center' },
  content: { gap: space.lg, padding: space.lg },
  brand: { paddingVertical: space.md },
  card: {
    backgroundColor: withOpacity(colors.card, 0.72),
    borderColor: withOpacity(colors.text, 0.1),
  },
});
