import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedList } from '@/components/PagedList';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/space';
import type { Reel } from '@/domain/contract/reels';
import { LIMITS } from '@/domain/limits';
import { useReels } from '@/hooks/reels';
import { ReelLine } from './ReelLine';
import { ReelPlayer, VIDEO_SHAPE } from './ReelPlayer';

function removalSubject({ title }: Reel): string {
  return Array.from(`Please remove the reel: ${title}`).slice(0, LIMITS.name).join('');
}

export default function ReelsScreen({ navigation }: ScreenProps<'Reels'>): ReactElement {
  const [playingId, setPlayingId] = useState<string | null>(null);
  // The screen stays mounted under the next one, and would play on.
  useEffect(() => navigation.addListener('blur', () => setPlayingId(null)), [navigation]);
  return (
    <PagedList
      title="Reels"
      line="Highlights from our courts."
      ghost="Reels"
      gap="lg"
      query={useReels()}
      keyOf={({ id }) => id}
      renderItem={(reel) => (
        <Card>
          {reel.id === playingId ? (
            <ReelPlayer id={reel.id} />
          ) : (
            <Tappable
              aria-label={`Play ${reel.title}`}
              style={styles.poster}
              onPress={() => setPlayingId(reel.id)}
            >
              <Icon name="play-circle" size="hero" tone="bright" />
            </Tappable>
          )}
          <ReelLine reel={reel} />
          <Row>
            <TextButton
              label="Ask us to remove this"
              accessibilityLabel={`Ask us to remove this: ${reel.title}`}
              onPress={() => navigation.navigate('Inquiries', { subject: removalSubject(reel) })}
            />
          </Row>
        </Card>
      )}
      empty={{
        icon: 'film-outline',
        title: 'No reels yet',
        line: 'Highlights show here when staff post them.',
      }}
    />
  );
}

const styles = StyleSheet.create({
  poster: {
    aspectRatio: VIDEO_SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.ink,
  },
});
