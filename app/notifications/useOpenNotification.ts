import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMarkRead } from '@/hooks/notifications';
import type { PushMessage } from '@/services/push';
import { destinationOf } from './destinations';

/** Marks a notification read and opens what it is about. */
export function useOpenNotification(): (message: PushMessage) => void {
  const navigation = useNavigation();
  const markRead = useMarkRead();
  return (message) => {
    if (message.id !== null) markRead.mutate({ id: message.id });
    const [name, params] = destinationOf(message);
    navigation.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' }));
  };
}
