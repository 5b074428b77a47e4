import { type ReactElement, type ReactNode, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radii, sizes, space } from '@/constants/space';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** The error look alone, for a group of fields that shows one message. */
  invalid?: boolean;
}

/** What ties an input to its frame. */
interface InputLink {
  'aria-label': string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
  onFocus: () => void;
  onBlur: () => void;
}

interface Props extends FieldFrameProps {
  children: (link: InputLink) => ReactNode;
}

/** The label, grey box, focus ring, hint and error that every kind of field shares. */
export function FieldFrame({ label, hint, error, invalid = false, children }: Props): ReactElement {
  const id = useId();
  const [focused, setFocused] = useState(false);
  const wrong = invalid || Boolean(error);
  const describedBy = [error && `${id}error`, hint && `${id}hint`].filter(Boolean).join(' ');

  return (
    <View style={styles.frame}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, wrong && styles.wrong]}>
        {children({
          'aria-label': label,
          'aria-invalid': wrong,
          'aria-describedby': describedBy || undefined,
          onFocus: () => setFocused(true),
          onBlur: () => setFocused(false),
        })}
      </View>
      <FieldError id={`${id}error`} message={error} />
      {hint ? (
        <Text id={`${id}hint`} variant="small" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  box: {
    flexDirection: 'row',
    minHeight: sizes.field,
    borderRadius: radii.md,
    borderBottomWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.field,
  },
  focused: { boxShadow: `0 0 0 2px ${colors.ink}` },
  wrong: { borderColor: colors.bad, backgroundColor: colors.badTint },
});
