import { Component, type ReactElement, type ReactNode } from 'react';
import { CallBar } from '@/components/calling/CallBar';
import { Button, Frame, StateMessage } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

interface Props {
  /** Ways out for the header, where there is still a navigator to take them. */
  headerStart?: ReactNode;
  headerEnd?: ReactNode;
  children: ReactNode;
}

/** Replaces what crashed with a screen from which one can still call. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    const { children, ...header } = this.props;
    if (!this.state.crashed) return children;
    return <CrashScreen {...header} onRetry={() => this.setState({ crashed: false })} />;
  }
}

function CrashScreen({
  onRetry,
  ...header
}: Omit<Props, 'children'> & { onRetry: () => void }): ReactElement {
  const { t } = useI18n();
  return (
    <Frame title={t('common.appName')} footer={<CallBar everyNumber />} {...header}>
      <StateMessage
        icon="construct-outline"
        title={t('emergency.crashTitle')}
        text={t('emergency.crashText')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </StateMessage>
    </Frame>
  );
}
