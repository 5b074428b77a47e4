import { create } from 'zustand';
import { onSignOut } from './signIn';

interface ProfilePrompt {
  /** The server has described this member since the app started, so the cache is not old news. */
  confirmed: boolean;
  /** Resumes the action that is waiting for a complete profile. */
  resume: ((completed: boolean) => void) | null;
}

export const useProfilePrompt = create<ProfilePrompt>(() => ({ confirmed: false, resume: null }));

/** Opens the missing pages. True once they close with the profile complete, false after "Not now". */
export function askForProfile(): Promise<boolean> {
  answerProfileRequest(false);
  return new Promise((resume) => useProfilePrompt.setState({ resume }));
}

export function answerProfileRequest(completed: boolean): void {
  const { resume } = useProfilePrompt.getState();
  useProfilePrompt.setState({ resume: null });
  resume?.(completed);
}

onSignOut(() => {
  answerProfileRequest(false);
  useProfilePrompt.setState({ confirmed: false });
});
