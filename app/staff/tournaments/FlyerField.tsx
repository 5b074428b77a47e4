import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/space';
import type { MediaUpload } from '@/hooks/media';
import { serverUrl } from '@/services/serverUrl';

interface Props {
  flyer: MediaUpload;
  savedUrl: string | null;
  error?: string;
  disabled: boolean;
  onRemove: () => void;
}

export function FlyerField({ flyer, savedUrl, error, disabled, onRemove }: Props): ReactElement {
  const uri = flyer.file?.uri ?? (savedUrl && serverUrl(savedUrl));
  return (
    <Stack gap="xs">
      <SectionTitle title="Flyer" />
      {uri ? (
        <Image source={{ uri }} accessibilityLabel="The flyer" contentFit="contain" style={styles.flyer} />
      ) : null}
      <Row gap="lg">
        <TextButton
          label={uri ? 'Change flyer' : 'Choose a flyer'}
          icon="image-outline"
          disabled={disabled}
          onPress={flyer.pick}
        />
        {uri ? <TextButton label="Remove flyer" tone="ink" disabled={disabled} onPress={onRemove} /> : null}
      </Row>
      <FieldError message={flyer.problem ?? error} />
      <Text variant="small" tone="quiet">
        Optional. {flyer.hint}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  flyer: { aspectRatio: 3 / 2, borderRadius: radii.md, backgroundColor: colors.field },
});
