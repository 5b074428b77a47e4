import type { ReactElement } from 'react';
import { BirthDateField } from '@/components/BirthDateField';
import { boxesFromDay } from '@/domain/rules/birthDateBoxes';
import { useBirthDateReader } from '@/hooks/birthDate';
import { type StepProps, useAnswer } from '../useAnswer';
import { StepPage } from './StepPage';
import { TooYoungPage } from './TooYoungPage';

export function BirthDateStep(step: StepProps): ReactElement {
  const read = useBirthDateReader();
  const answer = useAnswer(step, 'dob', boxesFromDay(step.me.dob), read);

  if (step.save.error?.code === 'under_13') {
    const fix = (): void => {
      step.save.reset();
      answer.change(answer.value);
    };
    return <TooYoungPage dob={read(answer.value).dob} onFix={fix} />;
  }
  return (
    <StepPage
      step={step}
      answer={answer}
      title="Your date of birth"
      line="Yours, not your child’s. Children come later."
      ghost="Born"
      reason="We use it to check age divisions and who may sign a waiver."
    >
      <BirthDateField
        own
        autoFocus
        value={answer.value}
        onChange={answer.change}
        error={answer.error}
        onSubmit={answer.submit}
      />
    </StepPage>
  );
}
