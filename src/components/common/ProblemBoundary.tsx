import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useForgetFailures } from '../../hooks/useRecovery';
import { ProblemScreen } from './ProblemScreen';

interface ProblemBoundaryProps extends PropsWithChildren {
  /** A change of this value tries the children again. */
  retryKey?: unknown;
  onBack?: () => void;
}

export function ProblemBoundary({
  retryKey,
  onBack,
  children,
}: ProblemBoundaryProps): ReactElement {
  const forgetFailures = useForgetFailures();
  return (
    <ErrorBoundary
      resetKeys={[retryKey]}
      onReset={forgetFailures}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <ProblemScreen error={error} onRetry={resetErrorBoundary} onBack={onBack} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
