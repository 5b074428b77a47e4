import type { ReactElement } from 'react';
import { FailureNotice } from '@/components/FailureNotice';
import { PagedList } from '@/components/PagedList';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Status } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Notification } from '@/domain/contract/notifications';
import { formatInstant } from '@/domain/rules/facilityTime';
import { useMarkAllRead, useNotifications, useUnreadCount } from '@/hooks/notifications';
import { sendTestPush } from '@/services/push';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen(): ReactElement {
  const unread = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const open = useOpenNotification();
  return (
    <PagedList
      title="Notifications"
      line={unread > 0 ? `${unread} unread` : 'Updates from the facility'}
      ghost="News"
      right={
        unread > 0 && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            tone="inverse"
            disabled={markAllRead.isPending}
            onPress={() => markAllRead.mutate({})}
          />
        )
      }
      query={useNotifications()}
      keyOf={({ id }) => id}
      renderItem={(item) => <NotificationCard notification={item} onPress={() => open(item)} />}
      empty={{
        icon: 'notifications-outline',
        title: 'Nothing yet',
        line: 'News about your teams, entries and bookings arrives here.',
      }}
      below={<TextButton label="Send me a test notification" onPress={sendTestPush} />}
    >
      {markAllRead.error && <FailureNotice error={markAllRead.error} />}
    </PagedList>
  );
}

function NotificationCard(props: { notification: Notification; onPress: () => void }): ReactElement {
  const { title, body, read, createdAt } = props.notification;
  return (
    <Card variant={read ? 'grey' : 'raised'} onPress={props.onPress}>
      <Text variant={read ? 'body' : 'strong'}>{title}</Text>
      <Text variant="small">{body}</Text>
      <Row justify="space-between">
        <Text variant="caption" tone="quiet">
          {formatInstant(createdAt)}
        </Text>
        {!read && <Status kind="good" icon="ellipse" label="New" />}
      </Row>
    </Card>
  );
}
