import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadCount } from '@/hooks/notifications';

export function HeaderButtons(): ReactElement {
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <>
      <IconButton
        icon="qr-code-outline"
        label="My pass"
        tone="inverse"
        onPress={() => navigation.navigate('Pass')}
      />
      <IconButton
        icon="notifications-outline"
        label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
        count={unread}
        tone="inverse"
        onPress={() => navigation.navigate('Notifications')}
      />
    </>
  );
}
