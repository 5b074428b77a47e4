import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/ui/Notice';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/space';
import { useReelToPlay } from '@/hooks/reels';
import { serverUrl } from '@/services/serverUrl';

export const VIDEO_SHAPE = 16 / 9;

export function ReelPlayer({ id }: { id: string }): ReactElement {
  const reel = useReelToPlay(id);
  return (
    <Loaded query={reel}>
      {({ videoUrl }) => <Video key={videoUrl} url={videoUrl} onRetry={() => void reel.refetch()} />}
    </Loaded>
  );
}

function Video({ url, onRetry }: { url: string; onRetry: () => void }): ReactElement {
  const player = useVideoPlayer(serverUrl(url));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  // In a browser a player can start only once its view is there.
  useEffect(() => player.play(), [player]);
  if (status === 'error') {
    return (
      <Notice
        kind="error"
        message="This reel would not play."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return (
    <VideoView
      player={player}
      nativeControls
      fullscreenOptions={{ enable: true }}
      playsInline
      contentFit="contain"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', aspectRatio: VIDEO_SHAPE, borderRadius: radii.md, backgroundColor: colors.ink },
});
