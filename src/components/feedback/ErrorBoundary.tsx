import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { ScrollScreen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

/** Replaces a tree that threw while rendering. The store lies outside it, so the diary is unaffected. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (this.state.hasError) {
      return <RenderFailure onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function RenderFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState icon="alert-outline" tone="amber" title={t('common.crash.title')} hint={t('common.crash.hint')}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollScreen>
  );
}
