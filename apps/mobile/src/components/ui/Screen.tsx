import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { FadeIn } from './FadeIn';
import { Page } from './Page';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

interface Props extends HeaderProps {
  children: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
}

export function Screen({ children, footer, onRefresh, ...header }: Props): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Page footer={footer}>
      <ScrollView keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
        <FadeIn style={styles.content}>
          <ScreenHeader {...header} />
          {children}
        </FadeIn>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.lg, paddingBottom: space.xxl },
});
