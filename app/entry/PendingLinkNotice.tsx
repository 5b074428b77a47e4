import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { usePendingLink } from '@/stores/pendingLink';

const REASONS = [
  { link: /\binvite\//, message: 'You have an invitation. Sign in or create an account, and it opens next.' },
  { link: /\bsetup\//, message: 'To set up your facility, create an account or sign in first.' },
];

/** Tells someone who came by a link that it has not been lost. */
export function PendingLinkNotice(): ReactElement {
  const path = usePendingLink((pending) => pending.path) ?? '';
  return <Notice kind="info" message={REASONS.find(({ link }) => link.test(path))?.message} />;
}
