import { Component, type ContextType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppStoreContext } from '@/hooks/core/appContexts';

import { EmptyState } from '../ui/EmptyState';
import { CenteredScreen } from '../ui/Screen';

function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <EmptyState
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        actions={[{ label: t('common.retry'), onPress: onRetry }]}
      />
    </CenteredScreen>
  );
}

/** Reports a render error and offers to mount the screens again. The session stays open. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  static contextType = AppStoreContext;
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    const appStore = this.context as ContextType<typeof AppStoreContext>;
    appStore?.dependencies.errorReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
