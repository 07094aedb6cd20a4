import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, colors, radii, tones } from '@/components/ui';
import type { RankedAed } from '@/src/defibrillators/recommend';
import { AVAILABILITY_LOOKS } from './AvailabilityPill';

export function RankPin({ device }: { device: RankedAed }): ReactElement {
  const { ink } = tones[AVAILABILITY_LOOKS[device.availability].tone];
  return (
    <View style={[styles.pin, { backgroundColor: colors[ink] }]}>
      <AppText variant="control" color="white">
        {device.rank}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    minWidth: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
  },
});
