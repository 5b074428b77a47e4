import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { CourtRequestCard } from '@/components/CourtRequestCard';
import { PagedList } from '@/components/PagedList';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { Status, type StatusProps } from '@/components/ui/Status';
import { TextButton } from '@/components/ui/TextButton';
import type { CourtRequest } from '@/domain/contract/courtRequests';
import { formatSpan } from '@/domain/rules/timeSpan';
import { useHasCoachTools, useWithCompleteProfile } from '@/hooks/account';
import { useCourtRequests, useWithdrawCourtRequest } from '@/hooks/courtRequests';
import { useNow } from '@/hooks/useNow';

const STATUSES: Record<CourtRequest['status'], StatusProps> = {
  requested: { kind: 'waiting', label: 'Requested' },
  approved: { kind: 'good', label: 'Approved' },
  declined: { kind: 'bad', label: 'Declined' },
};
const LAPSED: StatusProps = { kind: 'plain', label: 'Not answered' };

export function CourtRequestsScreen({ navigation }: ScreenProps<'CourtRequests'>): ReactElement {
  const coach = useHasCoachTools();
  const withProfile = useWithCompleteProfile();
  const now = useNow();
  return (
    <PagedList
      title="Court requests"
      line="Ask for court time, even for this evening."
      ghost="Court"
      query={useCourtRequests('mine')}
      keyOf={({ id }) => id}
      renderItem={(request) => <OwnRequest request={request} over={request.endAt <= now} />}
      empty={{
        icon: 'basketball-outline',
        title: 'No court requests yet',
        line: coach
          ? 'Request a court, and staff answer here.'
          : 'Coaches request courts. Ask for the role in Account.',
      }}
      footer={
        coach && (
          <Button
            label="Request a court"
            onPress={() => withProfile(() => navigation.navigate('RequestCourt'))}
          />
        )
      }
    />
  );
}

function OwnRequest({ request, over }: { request: CourtRequest; over: boolean }): ReactElement {
  const [asking, setAsking] = useState(false);
  const withdraw = useWithdrawCourtRequest();
  const when = formatSpan(request.startAt, request.endAt);
  const status = over && request.status === 'requested' ? LAPSED : STATUSES[request.status];
  return (
    <CourtRequestCard request={request} lead={<Status {...status} />}>
      {!over && request.status !== 'declined' && (
        <Row justify="flex-end">
          <TextButton
            label="Withdraw"
            accessibilityLabel={`Withdraw ${when}`}
            onPress={() => setAsking(true)}
          />
        </Row>
      )}
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        title="Withdraw this request?"
        message={when}
        confirmLabel="Withdraw"
        busyLabel="Withdrawing"
        cancelLabel="Keep it"
        busy={withdraw.isPending}
        error={withdraw.error?.message}
        onConfirm={() => withdraw.mutate({ id: request.id }, { onSuccess: () => setAsking(false) })}
      />
    </CourtRequestCard>
  );
}
