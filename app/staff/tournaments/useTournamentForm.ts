import { useState } from 'react';
import type { Sent } from '@/domain/contract';
import type { Tournament } from '@/domain/contract/tournaments';
import { type MediaUpload, useMediaUpload } from '@/hooks/media';
import { useCreateTournament, useUpdateTournament } from '@/hooks/tournaments';
import { type Form, useForm } from '@/hooks/useForm';
import { draftOf, draftProblems, inputOf, type TournamentDraft } from './draft';

interface TournamentForm {
  form: Form<TournamentDraft>;
  flyer: MediaUpload;
  /** The last save stopped at the flyer, and `form.message` is the cause. */
  flyerFailed: boolean;
}

/** The flyer goes up first, and the tournament is written only with its confirmed URL. */
export function useTournamentForm(saved: Tournament | undefined, onSaved: () => void): TournamentForm {
  const create = useCreateTournament();
  const update = useUpdateTournament();
  const flyer = useMediaUpload('flyer');
  const [flyerFailed, setFlyerFailed] = useState(false);

  const save = async (input: Sent<'createTournament'>): Promise<Tournament> => {
    setFlyerFailed(false);
    const uploadedUrl = await flyer.upload().catch((failure: Error) => {
      setFlyerFailed(true);
      throw new Error(failure.message);
    });
    const fields = { ...input, flyerUrl: uploadedUrl ?? input.flyerUrl };
    const tournament = await (saved
      ? update.mutateAsync({ ...fields, id: saved.id })
      : create.mutateAsync(fields));
    flyer.clear();
    return tournament;
  };
  const isPending = flyer.percent !== null || create.isPending || update.isPending;
  const form = useForm({ endpoint: create.endpoint, mutateAsync: save, isPending }, draftOf(saved), {
    toInput: inputOf,
    check: draftProblems,
    onSaved,
  });
  return { form, flyer, flyerFailed };
}
