import { useFocusEffect } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useCallback, useEffect, useReducer } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { User } from '@/domain/contract/accounts';
import { useUpdateMe } from '@/hooks/account';
import { BirthDateStep } from './steps/BirthDateStep';
import { NameStep } from './steps/NameStep';
import { PhoneStep } from './steps/PhoneStep';
import { RolesStep } from './steps/RolesStep';
import type { StepProps } from './useAnswer';
import { openWizard, type Step, wasAnswered, wizardReducer } from './wizard';

const PAGES: Record<Step, ComponentType<StepProps>> = {
  dob: BirthDateStep,
  name: NameStep,
  phone: PhoneStep,
  roles: RolesStep,
};

interface Props {
  me: User;
  /** `choseRoles` is true when the member went through to the end of the role page. */
  onClose: (choseRoles: boolean) => void;
}

export function ProfileWizard({ me, onClose }: Props): ReactElement | null {
  const [wizard, dispatch] = useReducer(wizardReducer, me, openWizard);
  const save = useUpdateMe();
  const { steps, index } = wizard;
  const step = steps[index];

  // Checked while drawing, so that a page answered on another device does not last one more frame.
  if (!save.isPending && steps.some((asked) => wasAnswered(wizard, asked, me.missingFields))) {
    dispatch({ type: 'answeredElsewhere', missing: me.missingFields });
  }

  const finished = step === undefined;
  const choseRoles = steps.includes('roles');
  useEffect(() => {
    if (finished) onClose(choseRoles);
  }, [finished, choseRoles, onClose]);

  const { isPending, reset } = save;
  const back = useCallback((): boolean => {
    if (isPending) return true;
    reset();
    dispatch({ type: 'back' });
    return true;
  }, [isPending, reset]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || index === 0) return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', back);
      return () => listener.remove();
    }, [index, back]),
  );

  if (finished) return null;
  const StepPage = PAGES[step];
  return (
    <StepPage
      me={me}
      save={save}
      place={{ step: index + 1, total: steps.length }}
      onSaved={(saved) => dispatch({ type: 'saved', missing: saved.missingFields })}
      onBack={back}
      onLeave={() => onClose(false)}
    />
  );
}
