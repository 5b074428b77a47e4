import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { ReelLine } from '@/app/reels/ReelLine';
import { PagedList } from '@/components/PagedList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import type { Reel } from '@/domain/contract/reels';
import { useReels, useReelWrite } from '@/hooks/reels';
import { useForm } from '@/hooks/useForm';
import { ReelFields } from './ReelFields';

export default function ManageReelsScreen({ navigation }: ScreenProps<'StaffReels'>): ReactElement {
  const [editing, setEditing] = useState<Reel | null>(null);
  const [removing, setRemoving] = useState<Reel | null>(null);
  return (
    <>
      <PagedList
        title="Reels upload"
        line="Anyone with an account can watch these."
        ghost="Reels"
        footer={<Button label="Upload a reel" onPress={() => navigation.navigate('StaffReelUpload')} />}
        query={useReels()}
        keyOf={({ id }) => id}
        renderItem={(reel) => (
          <Card>
            <ReelLine reel={reel} />
            <Row gap="lg">
              <TextButton
                label="Edit"
                accessibilityLabel={`Edit ${reel.title}`}
                onPress={() => setEditing(reel)}
              />
              <TextButton
                tone="bad"
                label="Remove"
                accessibilityLabel={`Remove ${reel.title}`}
                onPress={() => setRemoving(reel)}
              />
            </Row>
          </Card>
        )}
        empty={{ icon: 'film-outline', title: 'No reels yet', line: 'Upload the first highlight.' }}
      />
      {editing && <EditSheet reel={editing} onClose={() => setEditing(null)} />}
      {removing && <RemoveSheet reel={removing} onClose={() => setRemoving(null)} />}
    </>
  );
}

interface SheetProps {
  reel: Reel;
  onClose: () => void;
}

function EditSheet({ reel, onClose }: SheetProps): ReactElement {
  const { id, title, eventId } = reel;
  const form = useForm(
    useReelWrite('updateReel'),
    { title, eventId },
    { toInput: (values) => ({ ...values, id }), onSaved: onClose },
  );
  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      title="Edit reel"
      confirmLabel="Save"
      busyLabel="Saving"
      busy={form.busy}
      error={form.message}
      onConfirm={form.submit}
    >
      <ReelFields form={form} reel={reel} />
    </ConfirmSheet>
  );
}

function RemoveSheet({ reel, onClose }: SheetProps): ReactElement {
  const remove = useReelWrite('removeReel');
  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      title="Remove this reel?"
      message={`“${reel.title}” leaves the feed, and its video is deleted for good.`}
      confirmLabel="Remove"
      busyLabel="Removing"
      busy={remove.isPending}
      error={remove.error?.message}
      onConfirm={() => remove.mutate({ id: reel.id }, { onSuccess: onClose })}
    />
  );
}
