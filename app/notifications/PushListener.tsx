import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { colors, shadows } from '@/constants/colors';
import { radii, sizes, space } from '@/constants/space';
import { type PushMessage, pushService } from '@/services/push';
import { openTray, showInTray } from '@/services/tray';
import { useOpenNotification } from './useOpenNotification';

const BANNER_MS = 6000;

/** Shows each push in the phone's tray, or as a banner where there is none or it is not allowed. */
export function PushListener(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const open = useOpenNotification();
  const onTrayTap = useEffectEvent(open);
  const [banner, setBanner] = useState<PushMessage | null>(null);
  useAnnouncement(banner?.title);

  useEffect(() => {
    const show = async (message: PushMessage): Promise<void> => {
      if (!(await showInTray(message).catch(() => false))) setBanner(message);
    };
    const stops = [
      openTray((message) => onTrayTap(message)),
      pushService.onMessage((message) => void show(message)),
      pushService.register(),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  useEffect(() => {
    if (!banner) return;
    const timer = setTimeout(() => setBanner(null), BANNER_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;
  // It lies under the header's row of buttons, which stay in reach.
  return (
    <View
      role="log"
      aria-label="New notification"
      style={[styles.banner, { top: insets.top + sizes.touch + space.sm }]}
    >
      <Tappable
        style={styles.words}
        onPress={() => {
          setBanner(null);
          open(banner);
        }}
      >
        <Text variant="smallStrong" tone="inverse" numberOfLines={2}>
          {banner.title}
        </Text>
        <Text variant="small" tone="inverse" numberOfLines={2}>
          {banner.body}
        </Text>
      </Tappable>
      <IconButton icon="close" label="Dismiss" tone="inverse" onPress={() => setBanner(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.bar,
    boxShadow: shadows.floating,
  },
  words: { flex: 1, paddingVertical: space.sm, paddingLeft: space.md },
});
