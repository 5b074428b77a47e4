import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { reportCrash } from '@/services/crashReports';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';

interface Props {
  children: ReactNode;
  /** Leads away from what crashed, before it is drawn again. */
  onCarryOn?: () => void;
}

export function CrashBoundary({ children, onCarryOn }: Props): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={reportCrash} onReset={onCarryOn}>
      {children}
    </ErrorBoundary>
  );
}

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen title="Time out" ghost="Oops">
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        line="Everything that you had saved is safe."
        action={{ label: 'Carry on', onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
