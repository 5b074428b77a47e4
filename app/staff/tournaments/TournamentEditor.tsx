import type { ReactElement } from 'react';
import { ConfirmButton } from '@/components/ConfirmButton';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Toggle } from '@/components/ui/Toggle';
import type { Tournament } from '@/domain/contract/tournaments';
import { useDeleteTournament } from '@/hooks/tournaments';
import { DivisionFields } from './DivisionFields';
import { nextDivision } from './draft';
import { FlyerField } from './FlyerField';
import { useTournamentForm } from './useTournamentForm';

const DATES = [
  { name: 'startDate', label: 'First day' },
  { name: 'endDate', label: 'Last day' },
  { name: 'registrationDeadline', label: 'Registration deadline' },
] as const;

export function TournamentEditor({
  saved,
  onDone,
}: {
  saved?: Tournament;
  onDone: () => void;
}): ReactElement {
  const { form, flyer, flyerFailed } = useTournamentForm(saved, onDone);
  const remove = useDeleteTournament();
  const { values, errors, set } = form;
  const { divisions } = values;
  const removeFlyer = (): void => {
    flyer.clear();
    set('flyerUrl', null);
  };

  // The form is long, so what went wrong is pinned beside Save.
  const footer = (
    <Stack>
      <Notice
        kind="error"
        title={flyerFailed && form.message ? 'Flyer upload failed — not saved' : undefined}
        message={
          form.message ?? (Object.keys(errors).length > 0 ? 'Not saved. Fix the marked fields.' : null)
        }
      />
      <Button
        label="Save"
        busyLabel={flyer.percent === null ? 'Saving' : 'Uploading flyer'}
        busy={form.busy}
        onPress={form.submit}
      />
    </Stack>
  );

  return (
    <Page
      title={saved ? 'Edit tournament' : 'New tournament'}
      line={saved?.title}
      ghost="Staff"
      footer={footer}
    >
      <Field label="Title" autoCapitalize="words" {...form.field('title')} />
      {DATES.map(({ name, label }) => (
        <DateField
          key={name}
          label={label}
          value={values[name]}
          error={errors[name]}
          onChange={(day) => set(name, day)}
        />
      ))}
      <Field
        label="Fee for a team"
        inputMode="decimal"
        hint="In dollars. 0 makes it free."
        {...form.field('feeCents')}
      />
      {divisions.map((division, index) => (
        <DivisionFields
          key={division.id ?? index}
          index={index}
          division={division}
          errors={errors}
          onChange={(changed) =>
            set(
              'divisions',
              divisions.map((one) => (one === division ? changed : one)),
            )
          }
          onRemove={() =>
            set(
              'divisions',
              divisions.filter((one) => one !== division),
            )
          }
        />
      ))}
      <FieldError message={errors.divisions} />
      <Button
        label="Add a division"
        variant="pale"
        onPress={() => set('divisions', [...divisions, nextDivision(divisions.at(-1))])}
      />
      <FlyerField
        flyer={flyer}
        savedUrl={values.flyerUrl}
        error={errors.flyerUrl}
        disabled={form.busy}
        onRemove={removeFlyer}
      />
      <Toggle
        label="Published"
        hint="Members see it and can register."
        value={values.published}
        onChange={(on) => set('published', on)}
      />
      {saved && (
        <ConfirmButton
          label="Delete tournament"
          busyLabel="Deleting"
          title={`Delete ${saved.title}?`}
          message="Its divisions go with it. This cannot be undone."
          write={remove}
          input={() => ({ id: saved.id })}
          onSaved={onDone}
        />
      )}
      <DiscardGuard unsaved={(form.unsaved || flyer.file !== null) && !remove.isSuccess} />
    </Page>
  );
}
