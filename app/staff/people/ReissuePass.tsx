import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useReissuePass } from '@/hooks/passes';

export function ReissuePass({ personId }: { personId: string }): ReactElement {
  const [asking, setAsking] = useState(false);
  const reissue = useReissuePass();
  const ask = (): void => {
    reissue.reset();
    setAsking(true);
  };
  return (
    <>
      <Button label="Reissue pass" variant="pale" onPress={ask} />
      <Notice
        kind="good"
        message={reissue.isSuccess ? 'The new pass is in My pass. The old one is inactive.' : null}
      />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        title="Reissue this pass?"
        message="The old QR code stops working, and so does every copy of it."
        confirmLabel="Reissue"
        busyLabel="Reissuing"
        busy={reissue.isPending}
        error={reissue.error?.message}
        onConfirm={() => reissue.mutate({ id: personId }, { onSuccess: () => setAsking(false) })}
      />
    </>
  );
}
