import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { findFocusedRoute } from '@react-navigation/native';
import { formatPhone, type Role } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebounce } from 'use-debounce';
import { ROLE_ICONS } from '../components/shell/roles';
import { askAndSignOut } from '../components/shell/sign-out';
import { Wordmark } from '../components/shell/Wordmark';
import { Avatar, Divider, Pill, Row, Stack, Text } from '../components/ui';
import { useUser } from '../hooks/useUser';
import { setRole } from '../store/settings.store';
import { motion, space } from '../theme';
import { DrawerRow } from './DrawerRow';
import { openAboveHome } from './navigation-ref';
import type { RouteName } from './routes';
import { COMMON_MENU, ROLE_SCREENS } from './screen-tables';

export function DrawerMenu({
  role,
  state,
  navigation,
}: DrawerContentComponentProps & { role: Role }): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const user = useUser();
  const isOpen = useDrawerStatus() === 'open';
  const [wasOpen] = useDebounce(isOpen, motion.fadeMs);
  // A closed drawer is only moved off the screen, where the Tab key would still reach its rows.
  if (!isOpen && !wasOpen) return null;

  const { home, menu } = ROLE_SCREENS[role];
  const focused = findFocusedRoute(state)?.name ?? 'Main';
  const active = focused === 'Main' ? home : focused;

  const open = (name: RouteName): void => {
    navigation.closeDrawer();
    // In one turn the two changes would cancel out in the browser's history, and Back would leave.
    setTimeout(() => openAboveHome(home, name));
  };
  const switchTo = (other: Role): void => {
    navigation.closeDrawer();
    setRole(other);
  };

  return (
    <ScrollView
      role="navigation"
      contentContainerStyle={[
        styles.drawer,
        { paddingTop: insets.top + space.xl, paddingBottom: insets.bottom + space.md },
      ]}
    >
      <Stack gap="lg" style={styles.head}>
        <Wordmark size={38} />
        <Pill tone="accent" icon={ROLE_ICONS[role]} label={t(`common.role.${role}`)} />
        <Row gap="md">
          <Avatar name={user.name} />
          <Stack gap="none" grow>
            <Text variant="label">{user.name}</Text>
            <Text variant="caption" color="secondary">
              {formatPhone(user.phone)}
            </Text>
          </Stack>
        </Row>
      </Stack>
      <Divider />
      <Stack gap="none" style={styles.rows}>
        {[...menu, ...COMMON_MENU].map(({ route, icon, label }) => (
          <DrawerRow
            key={route}
            icon={icon}
            label={t(label)}
            active={route === active}
            onPress={() => open(route)}
          />
        ))}
      </Stack>
      <Divider />
      <Stack gap="none">
        {user.roles
          .filter((other) => other !== role)
          .map((other) => (
            <DrawerRow
              key={other}
              icon="switch"
              label={t(`account.switchTo.${other}`)}
              onPress={() => switchTo(other)}
            />
          ))}
        <DrawerRow
          icon="sign-out"
          label={t('account.signOut.label')}
          onPress={() => {
            navigation.closeDrawer();
            void askAndSignOut();
          }}
        />
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  drawer: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.md },
  head: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  rows: { flexGrow: 1 },
});
