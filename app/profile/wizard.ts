import type { User } from '@/domain/contract/accounts';
import type { ProfileField } from '@/domain/rules/profile';

export type Step = ProfileField | 'roles';

export interface Wizard {
  /** Fixed when the pages open, so that the count does not shrink with each answer. */
  steps: Step[];
  /** Past the last step, the pages are finished. */
  index: number;
  /** What the server last said is missing. */
  missing: readonly ProfileField[];
}

export type WizardEvent =
  | { type: 'back' }
  | { type: 'saved'; missing: readonly ProfileField[] }
  | { type: 'answeredElsewhere'; missing: readonly ProfileField[] };

export function openWizard({ missingFields, roles, coachRequested }: User): Wizard {
  const asksRoles = missingFields.length > 0 && !coachRequested && roles.every((role) => role === 'staff');
  return { steps: asksRoles ? [...missingFields, 'roles'] : missingFields, index: 0, missing: missingFields };
}

export function wasAnswered(wizard: Wizard, step: Step, missing: readonly Step[]): boolean {
  return wizard.missing.some((field) => field === step) && !missing.includes(step);
}

/** Drops the pages that another device has answered. */
function withoutAnswered(wizard: Wizard, missing: readonly ProfileField[], keep?: Step): Wizard {
  const stays = (step: Step): boolean => step === keep || !wasAnswered(wizard, step, missing);
  const index = wizard.steps.slice(0, wizard.index).filter(stays).length;
  return { steps: wizard.steps.filter(stays), index, missing };
}

export function wizardReducer(wizard: Wizard, event: WizardEvent): Wizard {
  switch (event.type) {
    case 'back':
      return { ...wizard, index: Math.max(0, wizard.index - 1) };
    case 'saved': {
      const next = withoutAnswered(wizard, event.missing, wizard.steps[wizard.index]);
      return { ...next, index: next.index + 1 };
    }
    case 'answeredElsewhere':
      return event.missing.length === 0
        ? { steps: [], index: 0, missing: [] }
        : withoutAnswered(wizard, event.missing);
  }
}
