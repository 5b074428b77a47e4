import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Status } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { useMediaUpload } from '@/hooks/media';
import { useReelWrite } from '@/hooks/reels';
import { useForm } from '@/hooks/useForm';
import { ReelFields, type ReelValues } from './ReelFields';

const BLANK: ReelValues = { title: '', eventId: null };

export default function UploadReelScreen({ navigation }: ScreenProps<'StaffReelUpload'>): ReactElement {
  const video = useMediaUpload('reel');
  const post = useReelWrite('postReel');
  const form = useForm(
    {
      endpoint: post.endpoint,
      isPending: post.isPending || video.percent !== null,
      mutateAsync: async (fields) => post.mutateAsync({ ...fields, videoUrl: (await video.upload()) ?? '' }),
    },
    BLANK,
    {
      // The form is checked before the upload, so the picked file stands for its URL until then.
      toInput: (values) => ({ ...values, videoUrl: 'picked' }),
      check: () => ({ videoUrl: video.file ? undefined : 'Choose a video first.' }),
      onSaved: () => navigation.isFocused() && navigation.popTo('StaffReels'),
    },
  );

  return (
    <Page
      title="Upload a reel"
      ghost="Reels"
      footer={
        <>
          <Notice kind="error" message={form.message} />
          <Button
            label="Post reel"
            busy={form.busy}
            busyLabel={video.percent === null ? 'Posting' : `Uploading ${video.percent}%`}
            onPress={form.submit}
          />
        </>
      }
    >
      <Notice
        kind="info"
        message="Anyone with an account can watch this. Post children only with their family’s permission."
      />
      <Stack gap="xs">
        <Button
          variant="pale"
          label={video.file ? 'Choose another video' : 'Choose a video'}
          disabled={form.busy}
          onPress={video.pick}
        />
        {video.file && <Status kind="good" label={video.file.part.name} />}
        <FieldError message={video.problem} />
        {video.problem === null && (
          <Text variant="small" tone="quiet">
            {video.hint}
          </Text>
        )}
      </Stack>
      <ReelFields form={form} />
      <DiscardGuard unsaved={form.unsaved} />
    </Page>
  );
}
