import { Component, type ReactNode } from 'react';
import { i18n } from '../../i18n';
import { space } from '../../theme';
import { EmptyState, Stack } from '../ui';
import { Page } from '../ui/Page';

interface Props {
  children: ReactNode;
  onLeave?: () => void;
}

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    const { onLeave } = this.props;
    const action = onLeave
      ? { label: i18n.t('common.goBack'), onPress: onLeave }
      : { label: i18n.t('common.retry'), onPress: () => this.setState({ failed: false }) };
    return (
      <Page>
        <Stack grow justify="center" style={{ padding: space.lg }} testID="crash">
          <EmptyState
            icon="warning"
            tone="error"
            title={i18n.t('account.crash.title')}
            message={i18n.t('account.crash.message')}
            action={action}
          />
        </Stack>
      </Page>
    );
  }
}
