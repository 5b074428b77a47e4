import { type ReactElement, type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import type { Form } from '@/hooks/useForm';

interface Props {
  /** Names the request, since a page has many. */
  about: string;
  /** Only declining is left. */
  alreadyApproved?: boolean;
  form: Pick<Form<{ approved: boolean }>, 'values' | 'set' | 'message' | 'busy' | 'submit'>;
  /** What else the answer takes. */
  children?: ReactNode;
}

/** Approve and Decline, each confirmed in a sheet. An answered request leaves its list, and the sheet with it. */
export function AnswerButtons({ about, alreadyApproved, form, children }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const ask = (approved: boolean) => () => {
    form.set('approved', approved);
    setAsking(true);
  };
  const [verb, busyVerb] = form.values.approved ? ['Approve', 'Approving'] : ['Decline', 'Declining'];
  return (
    <>
      <Row justify="flex-end" gap="lg">
        <TextButton label="Decline" tone="ink" accessibilityLabel={`Decline ${about}`} onPress={ask(false)} />
        {!alreadyApproved && (
          <TextButton label="Approve" accessibilityLabel={`Approve ${about}`} onPress={ask(true)} />
        )}
      </Row>
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        title={`${verb} this request?`}
        message={about}
        confirmLabel={verb}
        busyLabel={busyVerb}
        busy={form.busy}
        error={form.message}
        onConfirm={form.submit}
      >
        {children}
      </ConfirmSheet>
    </>
  );
}
