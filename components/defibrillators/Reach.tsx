import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, spacing } from '@/components/ui';
import type { Availability } from '@/src/defibrillators/availability';
import { formatDistance, formatRoundTrip } from '@/src/defibrillators/directions';
import { useI18n } from '@/src/i18n/I18nProvider';
import { AvailabilityPill } from './AvailabilityPill';

/** How far a device is, how long it takes to fetch, and whether its door is open. */
export function Reach({
  metres,
  availability,
}: {
  metres: number;
  availability: Availability;
}): ReactElement {
  const i18n = useI18n();
  return (
    <View style={styles.reach}>
      <View>
        <AppText variant="bar" color="primaryDark">
          {i18n.t('finder.straightLine', { distance: formatDistance(metres, i18n) })}
        </AppText>
        <AppText variant="control" color="textSecondary">
          {formatRoundTrip(metres, i18n)}
        </AppText>
      </View>
      <AvailabilityPill availability={availability} />
    </View>
  );
}

const styles = StyleSheet.create({
  reach: { alignItems: 'flex-start', gap: spacing.sm },
});
