import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Page } from '@/components/layout/Page';
import { ButtonPair, useUnlessStray } from '@/components/ui';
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
  const unlessStray = useUnlessStray();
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
