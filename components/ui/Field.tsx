import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/space';
import { fonts, typeScale } from '@/constants/type';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { TextButton } from './TextButton';

interface Props extends FieldFrameProps, Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  password?: boolean;
  centered?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hint,
  error,
  invalid,
  password,
  centered,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} invalid={invalid}>
      {(link) => (
        <>
          <TextInput
            {...link}
            {...(password && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
            accessibilityHint={error ?? hint}
            placeholderTextColor={colors.quiet}
            {...input}
            onFocus={(event) => {
              link.onFocus();
              onFocus?.(event);
            }}
            onBlur={(event) => {
              link.onBlur();
              onBlur?.(event);
            }}
            style={[
              styles.input,
              centered && styles.centered,
              input.multiline && styles.multiline,
              input.editable === false && styles.locked,
            ]}
          />
          {password && (
            <View style={styles.reveal}>
              <TextButton
                tone="ink"
                label={revealed ? 'Hide' : 'Show'}
                onPress={() => setRevealed(!revealed)}
              />
            </View>
          )}
        </>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    width: '100%',
    minWidth: 0,
    padding: space.md,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    color: colors.ink,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  centered: { paddingHorizontal: 0, textAlign: 'center' },
  multiline: { minHeight: 130, maxHeight: 260, textAlignVertical: 'top' },
  locked: { color: colors.quiet },
  reveal: { justifyContent: 'center', paddingRight: space.sm },
});
