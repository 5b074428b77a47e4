import type { ReactElement } from 'react';
import { FailureNotice } from '@/components/FailureNotice';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useHasCoachTools } from '@/hooks/account';
import type { EntryPlan } from '@/hooks/entryPlan';
import { useRemindEveryone } from '@/hooks/teams';

export function RemindEveryone({ plan }: { plan: EntryPlan }): ReactElement | null {
  const coach = useHasCoachTools();
  const remind = useRemindEveryone();
  if (!coach || !plan.check?.unsigned.some(({ claimed, canSign }) => claimed && !canSign)) return null;
  if (remind.isSuccess)
    return (
      <Notice kind="good" message="Reminders sent. Players with no family here yet need an invitation." />
    );
  return (
    <>
      <TextButton
        icon="notifications-outline"
        label="Remind everyone"
        busy={remind.isPending}
        onPress={() => remind.mutate({ id: plan.teamId })}
      />
      <FailureNotice error={remind.error} />
    </>
  );
}
