import type { ReactElement, ReactNode } from 'react';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StepBar } from '@/components/ui/StepBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { OFFLINE } from '@/services/ApiError';
import { useProfilePrompt } from '@/stores/profilePrompt';
import type { Answer, StepProps } from '../useAnswer';

interface Props {
  step: StepProps;
  answer: Pick<Answer<unknown>, 'failure' | 'submit'>;
  title: string;
  line: string;
  ghost: string;
  /** Why we ask. */
  reason: string;
  leaveLabel?: string;
  children: ReactNode;
}

export function StepPage({
  step,
  answer,
  reason,
  leaveLabel = 'Not now',
  children,
  ...header
}: Props): ReactElement {
  const { place, save, onBack, onLeave } = step;
  const count = `Step ${place.step} of ${place.total}`;
  const first = place.step === 1;
  const forward = place.step === place.total ? 'Finish' : 'Next';
  const failure = answer.failure === OFFLINE.message ? 'There was no connection.' : answer.failure;
  const interrupts = useProfilePrompt((prompt) => prompt.resume !== null);
  useAnnouncement(`${count}. ${header.title}`);

  return (
    <Page
      tall
      {...header}
      back={first ? undefined : { label: count, accessibilityLabel: `Back. ${count}`, onPress: onBack }}
      left={
        first && (
          <Text variant="action" tone="inverse">
            {count}
          </Text>
        )
      }
      right={<TextButton tone="inverse" label={leaveLabel} onPress={onLeave} />}
      footer={
        <Button
          variant="black"
          label={failure ? 'Try again' : forward}
          busyLabel="Saving"
          busy={save.isPending}
          onPress={answer.submit}
        />
      }
    >
      <StepBar {...place} />
      <Notice
        kind="info"
        message={
          first && interrupts ? 'That needs your profile first. Then we take you straight back.' : null
        }
      />
      {children}
      <Notice
        kind="error"
        title="Not saved yet"
        message={failure && `${failure} Your answer is kept on this phone.`}
      />
      <Text variant="small" tone="quiet">
        {reason}
      </Text>
    </Page>
  );
}
