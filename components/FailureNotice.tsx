import type { ReactElement } from 'react';
import { Notice } from './ui/Notice';

interface Props {
  /** A write's `error`. Without one nothing is drawn. */
  error: Error | null | undefined;
  onRetry?: () => void;
}

export function FailureNotice({ error, onRetry }: Props): ReactElement {
  return (
    <Notice
      kind="error"
      message={error?.message}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
