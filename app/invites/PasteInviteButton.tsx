import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { readInviteCode } from '@/domain/rules/invitation';

export function PasteInviteButton(): ReactElement {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const code = readInviteCode(text);
  const go = (): void => {
    setTried(code === null);
    if (code === null) return;
    setOpen(false);
    navigation.navigate('Invite', { code });
  };
  return (
    <>
      <Button label="I have an invitation" variant="pale" onPress={() => setOpen(true)} />
      <ConfirmSheet
        visible={open}
        onClose={() => setOpen(false)}
        title="Open an invitation"
        confirmLabel="Open"
        onConfirm={go}
      >
        <Field
          label="Link or code"
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          onSubmitEditing={go}
          error={tried && code === null ? 'Paste the whole link that you were sent, or its code.' : null}
        />
      </ConfirmSheet>
    </>
  );
}
