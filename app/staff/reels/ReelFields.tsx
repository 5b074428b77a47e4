import type { ReactElement } from 'react';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import type { Reel } from '@/domain/contract/reels';
import { useTournaments } from '@/hooks/tournaments';
import type { Form } from '@/hooks/useForm';

export type ReelValues = Pick<Reel, 'title' | 'eventId'>;

const EVENTS_EACH_WAY = 6;

/** The events on offer are those nearest today, and the one that the reel already has. */
export function ReelFields({ form, reel }: { form: Form<ReelValues>; reel?: Reel }): ReactElement {
  const events = [useTournaments('upcoming'), useTournaments('finished')].flatMap(({ items }) =>
    items.filter(({ status }) => status !== 'draft').slice(0, EVENTS_EACH_WAY),
  );
  const titles = new Map<string | null, string>([[null, 'No event']]);
  if (reel?.eventTitle) titles.set(reel.eventId, reel.eventTitle);
  for (const { id, title } of events) titles.set(id, title);
  return (
    <>
      <Field label="Title" {...form.field('title')} />
      <ChipRow
        showLabel
        label="Event"
        options={[...titles].map(([value, label]) => ({ value, label }))}
        value={form.values.eventId}
        onChange={(id) => form.set('eventId', id)}
        error={form.errors.eventId}
      />
    </>
  );
}
