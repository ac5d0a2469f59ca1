import { t } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { logError } from '@/lib/logging';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren<{ onBack?: () => void }>, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    logError('Rendering', error);
  }

  override render(): ReactNode {
    const { children, onBack } = this.props;
    if (!this.state.hasError) return children;
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
      >
        <Button label={t('common.retry')} onPress={() => this.setState({ hasError: false })} />
        {onBack && <Button label={t('common.back')} variant="text" onPress={onBack} />}
      </EmptyState>
    );
  }
}
