import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui';
import { formatDistance, formatRoundTrip } from '@/src/defibrillators/directions';
import { useI18n } from '@/src/i18n/I18nProvider';

/** How far a device is, and how long it takes to fetch. */
export function Distance({ metres }: { metres: number }): ReactElement {
  const i18n = useI18n();
  return (
    <View>
      <AppText variant="bar" color="primaryDark">
        {i18n.t('finder.straightLine', { distance: formatDistance(metres, i18n) })}
      </AppText>
      <AppText variant="control" color="textSecondary">
        {formatRoundTrip(metres, i18n)}
      </AppText>
    </View>
  );
}
