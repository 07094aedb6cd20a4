import type { ReactElement } from 'react';
import { AppText, Card, Chip, IconLine } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

interface Props {
  matchesElsewhere: number;
  onWiden: () => void;
}

/** Shorter than a `StateMessage`, so that the suggestions show under it. */
export function NoMatch({ matchesElsewhere, onWiden }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <Card>
      <IconLine icon="search" variant="button" text={t('shop.noMatch')} />
      {matchesElsewhere > 0 ? (
        <Chip label={t('shop.elsewhere', { count: matchesElsewhere })} onPress={onWiden} />
      ) : (
        <AppText color="textSecondary">{t('shop.noMatchHint')}</AppText>
      )}
    </Card>
  );
}
