// Reports a rendering error and offers a restart.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { i18n } from '../../i18n';
import type { DeviceServices } from '../../services/device/types';
import { FullScreenMessage } from './FullScreenMessage';

interface ErrorBoundaryProps {
  device: Pick<DeviceServices, 'appLifecycle' | 'crashReporter'>;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.device.crashReporter.recordError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FullScreenMessage
        icon={TriangleAlert}
        title={i18n.t('common.crashTitle')}
        hint={i18n.t('common.crashHint')}
        action={{
          label: i18n.t('common.restart'),
          onPress: () => this.props.device.appLifecycle.restartApp(),
        }}
      />
    );
  }
}
