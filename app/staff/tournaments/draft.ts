import type { Sent } from '@/domain/contract';
import type { FieldMessages } from '@/domain/contract/failure';
import type { Division, Tournament } from '@/domain/contract/tournaments';
import { isDay } from '@/domain/rules/calendar';
import { formatMoney, readDollars } from '@/domain/rules/money';
import { plainCharacters } from '@/domain/rules/text';
import { tournamentProblems } from '@/domain/rules/tournament';

export type DivisionDraft = Pick<Division, 'name' | 'gender' | 'cutoffDate'> & {
  id?: string;
  maxAge: string;
};

/** The editor's values, as typed. */
export interface TournamentDraft extends Pick<
  Tournament,
  'title' | 'startDate' | 'endDate' | 'registrationDeadline' | 'flyerUrl'
> {
  /** In dollars. It bears the input's name so that it gets that field's errors. */
  feeCents: string;
  published: boolean;
  divisions: DivisionDraft[];
}

/** Divisions of one tournament nearly always share a cutoff. */
export function nextDivision(last?: DivisionDraft): DivisionDraft {
  return { name: '', gender: last?.gender ?? 'boys', maxAge: '', cutoffDate: last?.cutoffDate ?? '' };
}

export function draftOf(saved?: Tournament): TournamentDraft {
  return {
    title: saved?.title ?? '',
    startDate: saved?.startDate ?? '',
    endDate: saved?.endDate ?? '',
    registrationDeadline: saved?.registrationDeadline ?? '',
    flyerUrl: saved?.flyerUrl ?? null,
    feeCents: saved ? formatMoney(saved.feeCents) : '',
    published: saved !== undefined && saved.status !== 'draft',
    divisions: saved?.divisions.map((one) => ({ ...one, maxAge: String(one.maxAge) })) ?? [nextDivision()],
  };
}

export function inputOf({
  feeCents,
  published,
  divisions,
  ...fields
}: TournamentDraft): Sent<'createTournament'> {
  return {
    ...fields,
    feeCents: readDollars(feeCents) ?? NaN,
    status: published ? 'published' : 'draft',
    divisions: divisions.map((one) => ({ ...one, maxAge: Number(plainCharacters(one.maxAge)) })),
  };
}

export function draftProblems(draft: TournamentDraft): FieldMessages {
  const datesGiven = [draft.startDate, draft.endDate, draft.registrationDeadline].every(isDay);
  return {
    ...(datesGiven && tournamentProblems(draft)),
    ...(draft.published &&
      draft.divisions.length === 0 && { divisions: 'Add a division before publishing.' }),
  };
}
