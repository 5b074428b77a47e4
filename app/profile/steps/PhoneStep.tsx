import type { ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { Status } from '@/components/ui/Status';
import { isAdult } from '@/domain/rules/age';
import { formatPhone, readPhone } from '@/domain/rules/phone';
import { useToday } from '@/hooks/useToday';
import { PHONE_FIELD } from '../fields';
import { type StepProps, useAnswer } from '../useAnswer';
import { StepPage } from './StepPage';

export function PhoneStep(step: StepProps): ReactElement {
  const answer = useAnswer(step, 'phone', formatPhone(step.me.phone ?? ''));
  const adult = isAdult(step.me.dob, useToday());
  const phone = readPhone(answer.value);
  return (
    <StepPage
      step={step}
      answer={answer}
      title="Your phone number"
      line={adult ? 'Outside the US, start with +.' : 'A parent’s number is fine.'}
      ghost="Call"
      reason="So the front desk can reach you on game day. Other members never see it."
    >
      <Field
        {...PHONE_FIELD}
        autoFocus
        enterKeyHint="done"
        blurOnSubmit={false}
        value={answer.value}
        onChangeText={answer.change}
        error={answer.error}
        onSubmitEditing={answer.submit}
      />
      {phone && <Status kind="good" label={formatPhone(phone)} />}
    </StepPage>
  );
}
