import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Status } from './Status';
import { useAnnouncement } from './useAnnouncement';

/** What is wrong with a field or a group of them. Draws nothing without a message. */
export function FieldError({ message, id }: { message?: string | null; id?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" id={id}>
      <Status kind="bad" label={message} />
    </View>
  );
}
