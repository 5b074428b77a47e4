import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { colors } from '@/constants/colors';
import { radii, space } from '@/constants/space';
import { formatTime } from '@/domain/rules/facilityTime';
import type { Refusal, Verdict } from '@/stores/scanPass';

const LOOKS = {
  idle: { fill: colors.bar, icon: 'scan', buzz: null },
  good: { fill: colors.good, icon: 'checkmark-circle', buzz: NotificationFeedbackType.Success },
  repeat: { fill: colors.waiting, icon: 'time', buzz: NotificationFeedbackType.Warning },
  bad: { fill: colors.bad, icon: 'close-circle', buzz: NotificationFeedbackType.Error },
} as const;

const REFUSALS: Record<Refusal, { title: string; line: string }> = {
  notAPass: { title: 'Invalid', line: 'That code is not a pass.' },
  inactive: { title: 'Invalid', line: 'That pass is not active. Ask them to reopen My pass.' },
  notListed: { title: 'Invalid', line: 'Not on this phone’s list. A new pass needs a connection.' },
  noList: { title: 'Not checked', line: 'Connect once to load the pass list.' },
  notStored: { title: 'Not saved', line: 'Free some space on this phone, then scan again.' },
};

interface Wording {
  look: keyof typeof LOOKS;
  title: string;
  name?: string | null;
  line?: string;
}

function wordingOf(verdict: Verdict | null): Wording {
  if (!verdict) return { look: 'idle', title: 'Ready', line: 'Point the camera at a pass.' };
  switch (verdict.outcome) {
    case 'checking':
      return { look: 'idle', title: 'Checking', line: 'Looking up this pass.' };
    case 'checkedIn':
      return { look: 'good', title: 'Checked in', name: verdict.name };
    case 'alreadyIn':
      return {
        look: 'repeat',
        title: 'Already in',
        name: verdict.name,
        line: `Since ${formatTime(verdict.inSince)}`,
      };
    default:
      return { look: 'bad', name: verdict.name, ...REFUSALS[verdict.outcome] };
  }
}

export function ScanBanner({ verdict }: { verdict: Verdict | null }): ReactElement {
  const { look, title, name, line } = wordingOf(verdict);
  const { fill, icon, buzz } = LOOKS[look];
  const spoken = [title, name, line].filter(Boolean).join('. ');
  useAnnouncement(spoken);
  useEffect(() => {
    if (buzz) void notificationAsync(buzz);
  }, [buzz, spoken]);

  return (
    <View role="status" aria-label="Scan result" style={[styles.banner, { backgroundColor: fill }]}>
      <Row wrap={false}>
        <Icon name={icon} size="xl" tone="inverse" />
        <Text variant="title" level={false} tone="inverse">
          {title}
        </Text>
      </Row>
      {name ? (
        <Text variant="leadStrong" tone="inverse">
          {name}
        </Text>
      ) : null}
      {line ? (
        <Text variant="small" tone="inverse">
          {line}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    minHeight: 114,
    padding: space.md,
    borderRadius: radii.card,
  },
});
