import {
  DrawerActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { MENU_ROUTE_PREFIX, ScreenChrome } from './screen-chrome';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Takes the bell's place. */
  headerRight?: ReactNode;
}

export function ScreenHeader({ title, subtitle, headerRight }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state?.routes[0]?.key === key);
  const { bell, banner } = useContext(ScreenChrome);
  return (
    <>
      <Row gap="md">
        {isFirst || key.startsWith(MENU_ROUTE_PREFIX) ? (
          <IconButton
            icon="menu"
            label={t('common.menu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        ) : (
          <IconButton icon="back" label={t('common.back')} onPress={navigation.goBack} />
        )}
        <Stack gap="none" grow>
          <Text variant="heading" role="heading" aria-level={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {headerRight === undefined ? bell : headerRight}
      </Row>
      {banner}
    </>
  );
}
