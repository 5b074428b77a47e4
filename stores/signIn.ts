import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { User } from '@/domain/contract/accounts';
import { secrets } from '@/services/secrets';

export interface Session {
  token: string;
  userId: string;
}

export type Ending = 'expired' | 'left' | 'deleted' | 'tooYoung';

interface SignIn {
  session: Session | null;
  /** The member as the server gave them at sign-in. Null after a restart. */
  arrival: User | null;
  /** How the last sign-in ended, since the app started. */
  ended: Ending | null;
  /** The server refused a staff call, whatever roles the cache still shows. */
  staffRefused: boolean;
}

const SIGNED_OUT: SignIn = { session: null, arrival: null, ended: null, staffRefused: false };

export const useSignIn = create<SignIn>()(
  persist(() => SIGNED_OUT, {
    name: 'tipoff.signIn',
    storage: createJSONStorage(() => secrets),
    partialize: ({ session }) => ({ session }),
    skipHydration: true,
  }),
);

export function currentToken(): string | null {
  return useSignIn.getState().session?.token ?? null;
}

export function beginSignIn({ token, user }: { token: string; user: User }): void {
  useSignIn.setState({ ...SIGNED_OUT, session: { token, userId: user.id }, arrival: user });
}

export function endSignIn(ended: Ending): void {
  useSignIn.setState({ ...SIGNED_OUT, ended });
}

export function setStaffRefused(staffRefused: boolean): void {
  if (staffRefused !== useSignIn.getState().staffRefused) useSignIn.setState({ staffRefused });
}

/** Calls back when a sign-in ends, for whatever must not outlive it. Returns the way to stop. */
export function onSignOut(listener: () => void): () => void {
  return useSignIn.subscribe((now, before) => {
    if (before.session && !now.session) listener();
  });
}
