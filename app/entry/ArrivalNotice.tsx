import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { usePendingLink } from '@/stores/pendingLink';
import { type Ending, useSignIn } from '@/stores/signIn';

const ENDINGS: Record<Ending, string | null> = {
  left: null,
  expired: 'You were signed out. Sign in again to go on.',
  deleted: 'Your account is deleted.',
  tooYoung: 'That login is deleted. Ask a parent to create an account and add you as their child.',
};

const LINKS = [
  { path: /\binvite\//, message: 'You have an invitation. Sign in or create an account, and it opens next.' },
  { path: /\bsetup\//, message: 'To set up your facility, create an account or sign in first.' },
];

/** Says why someone is here: their sign-in ended, or they opened a link that needs one. */
export function ArrivalNotice(): ReactElement {
  const ended = useSignIn((signIn) => signIn.ended);
  const pending = usePendingLink((link) => link.path) ?? '';
  const message = (ended && ENDINGS[ended]) ?? LINKS.find(({ path }) => path.test(pending))?.message;
  return <Notice kind="info" message={message} />;
}
