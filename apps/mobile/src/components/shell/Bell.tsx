import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { useInbox } from '../../hooks/useInbox';
import { colors, fontFor } from '../../theme';
import { IconButton } from '../ui';

const MOST_SHOWN = 9;

export function Bell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unread = useInbox().unread;
  const label = unread > 0 ? t('account.inbox.bell', { unread }) : t('account.inbox.title');
  return (
    <View>
      <IconButton icon="bell" label={label} onPress={() => navigation.navigate('Inbox')} />
      {unread > 0 && (
        <Badge aria-hidden size={22} allowFontScaling={false} style={styles.badge}>
          {unread > MOST_SHOWN ? `${MOST_SHOWN}+` : unread}
        </Badge>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    fontFamily: fontFor('', 'caption', 'bold').fontFamily,
    fontSize: 13,
    color: colors.onAccent,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
