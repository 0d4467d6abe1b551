import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';
import { Stack } from './Layout';
import { Page } from './Page';
import { QueryState, type Loadable } from './QueryState';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

interface Paged<Item> extends Loadable<readonly Item[]> {
  hasMore?: boolean;
  loadingMore?: boolean;
  loadMore?: () => unknown;
}

interface Props<Item> extends HeaderProps {
  query: Paged<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  /** Between the header and the list: tabs, filters, a hero. */
  children?: ReactNode;
  /** Scrolls with the list, after its last item. */
  after?: ReactNode;
  footer?: ReactNode;
}

const NO_ANCHORING = { disabled: true };

export function ListScreen<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { query, renderItem, empty, children, after, footer, ...header } = props;
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(() => query.refresh());
  const loadMore = (): void => {
    if (query.hasMore && !query.loadingMore) void query.loadMore?.();
  };
  return (
    <Page footer={footer}>
      <FlashList
        data={query.data}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
        ListHeaderComponent={
          <Stack gap="lg" style={styles.header}>
            <ScreenHeader {...header} />
            {children}
          </Stack>
        }
        ListEmptyComponent={
          <View style={styles.item}>
            <QueryState query={query}>{() => empty}</QueryState>
          </View>
        }
        ListFooterComponent={
          <Stack style={styles.item}>
            {query.hasMore && (
              <Button
                variant="secondary"
                label={t('common.showMore')}
                loading={query.loadingMore}
                onPress={loadMore}
              />
            )}
            {after}
          </Stack>
        }
        onEndReached={loadMore}
        // New records arrive at the top and must push the others down, into view.
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.lg },
  item: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
