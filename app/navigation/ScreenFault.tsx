import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Page } from '@/components/Page';
import { EmptyState } from '@/components/ui/EmptyState';

/** Drawn in place of a screen that threw, so that the rest of the app stays usable. */
export function ScreenFault({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Page title="Time out" ghost="Oops">
      <EmptyState
        icon="alert-circle-outline"
        title="This screen stopped working"
        line="Everything that you saved is safe."
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
      />
    </Page>
  );
}
