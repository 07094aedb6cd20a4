import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Page } from '@/components/layout/Page';
import { ButtonPair, DOUBLE_TAP_MS } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

interface Props {
  title: string;
  /** Makes Retry the main button. */
  worthRetrying: boolean;
  onRetry: () => void;
  children: ReactNode;
}

export function ResultPage({ title, worthRetrying, onRetry, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { t } = useI18n();
  const [shownAt] = useState(() => performance.now());

  // These buttons appear under a finger that may still be tapping.
  const unlessStray = (action: () => void) => (): void => {
    if (performance.now() - shownAt >= DOUBLE_TAP_MS) action();
  };
  const retry = { label: t('common.retry'), onPress: unlessStray(onRetry) };
  const back = { label: t('common.back'), onPress: unlessStray(() => navigation.goBack()) };

  return (
    <Page
      title={title}
      exit="close"
      footer={
        worthRetrying ? (
          <ButtonPair lesser={back} main={retry} />
        ) : (
          <ButtonPair lesser={retry} main={back} />
        )
      }
    >
      {children}
    </Page>
  );
}
