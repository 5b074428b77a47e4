import type { ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { NAME_FIELD } from '../fields';
import { type StepProps, useAnswer } from '../useAnswer';
import { StepPage } from './StepPage';

export function NameStep(step: StepProps): ReactElement {
  const answer = useAnswer(step, 'name', step.me.name ?? '');
  return (
    <StepPage
      step={step}
      answer={answer}
      title="Your name"
      line="The way you would sign it."
      ghost="Name"
      reason="It goes on your pass, on rosters and on the waivers you sign."
    >
      <Field
        {...NAME_FIELD}
        autoFocus
        enterKeyHint="next"
        blurOnSubmit={false}
        value={answer.value}
        onChangeText={answer.change}
        error={answer.error}
        onSubmitEditing={answer.submit}
      />
    </StepPage>
  );
}
