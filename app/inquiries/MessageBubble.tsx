import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, space } from '@/constants/space';
import type { InquiryMessage } from '@/domain/contract/inquiries';
import { formatInstant } from '@/domain/rules/facilityTime';

/** `ours` is the reader's side of the thread. */
export function MessageBubble({ message, ours }: { message: InquiryMessage; ours: boolean }): ReactElement {
  return (
    <View style={[styles.bubble, ours ? styles.ours : styles.theirs]}>
      <Text selectable>{message.text}</Text>
      <Text variant="caption" tone="quiet">
        {message.authorName} · {formatInstant(message.at)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '88%', padding: space.sm, gap: space.xs, borderRadius: radii.md },
  ours: { alignSelf: 'flex-end', backgroundColor: colors.orangeTint },
  theirs: { alignSelf: 'flex-start', backgroundColor: colors.field },
});
