import type { ReactElement } from 'react';
import { RoleChoices } from '../RoleChoices';
import { type StepProps, useAnswer } from '../useAnswer';
import { StepPage } from './StepPage';

export function RolesStep(step: StepProps): ReactElement {
  const answer = useAnswer(step, 'requestedRoles', []);
  return (
    <StepPage
      step={step}
      answer={answer.value.length > 0 ? answer : { failure: null, submit: step.onLeave }}
      title="What brings you here?"
      line="Pick all that fit."
      ghost="Role"
      reason="We use it to give you the right tools. You can add a role later in Account."
      leaveLabel="Skip"
    >
      <RoleChoices me={step.me} chosen={answer.value} onChange={answer.change} error={answer.error} />
    </StepPage>
  );
}
