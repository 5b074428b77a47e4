import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stack } from '@/components/ui/Stack';
import { TextButton } from '@/components/ui/TextButton';
import type { FieldMessages } from '@/domain/contract/failure';
import { ageLabel, birthRangeLabel } from '@/domain/rules/age';
import { isDay } from '@/domain/rules/calendar';
import type { DivisionDraft } from './draft';

const GENDER_OPTIONS = [
  { value: 'boys', label: 'Boys' },
  { value: 'girls', label: 'Girls' },
  { value: 'coed', label: 'Coed' },
] as const;

interface Props {
  index: number;
  division: DivisionDraft;
  errors: FieldMessages;
  onChange: (division: DivisionDraft) => void;
  onRemove: () => void;
}

export function DivisionFields({ index, division, errors, onChange, onRemove }: Props): ReactElement {
  const title = `Division ${index + 1}`;
  const { name, gender, maxAge, cutoffDate } = division;
  const errorOf = (field: keyof DivisionDraft): string | undefined => errors[`divisions.${index}.${field}`];
  const whoFits =
    /^[1-9]\d?$/.test(maxAge) && isDay(cutoffDate) && cutoffDate > '2000'
      ? `${ageLabel(Number(maxAge))}: ${birthRangeLabel({ maxAge: Number(maxAge), cutoffDate })}`
      : 'Ages are counted on this day.';
  return (
    <Card>
      <Stack role="group" aria-label={title}>
        <SectionTitle
          title={title}
          trailing={<TextButton label="Remove" accessibilityLabel={`Remove ${title}`} onPress={onRemove} />}
        />
        <Field
          label="Division name"
          placeholder="Boys 10U"
          value={name}
          error={errorOf('name')}
          onChangeText={(text) => onChange({ ...division, name: text })}
        />
        <ChipRow
          label="Gender"
          options={GENDER_OPTIONS}
          value={gender}
          onChange={(chosen) => onChange({ ...division, gender: chosen })}
        />
        <Field
          label="Age limit"
          inputMode="numeric"
          value={maxAge}
          error={errorOf('maxAge')}
          onChangeText={(text) => onChange({ ...division, maxAge: text })}
        />
        <DateField
          label="Cutoff date"
          hint={whoFits}
          value={cutoffDate}
          error={errorOf('cutoffDate')}
          onChange={(day) => onChange({ ...division, cutoffDate: day })}
        />
      </Stack>
    </Card>
  );
}
