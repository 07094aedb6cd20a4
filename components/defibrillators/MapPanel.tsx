import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/components/ui';
import type { Aed } from '@/src/defibrillators/aed';
import type { Point } from '@/src/defibrillators/grid';
import type { RankedAed } from '@/src/defibrillators/recommend';
import { boundsHolding, widen } from '@/src/location/distance';
import { useServices } from '@/src/services/ServicesContext';
import { RankPin } from './RankPin';

const SMALLEST_MARGIN_METRES = 40;
/** Of the distance to the furthest pin, so that no pin is cut by the edge. */
const MARGIN_SHARE = 0.2;

interface Props {
  position: Point;
  devices: RankedAed[];
  onOpen: (aed: Aed) => void;
}

/** Hidden from screen readers: the list says all that the map shows. */
export function MapPanel({ position, devices, onOpen }: Props): ReactElement | null {
  const { MapView } = useServices();
  if (!MapView) return null;

  const margin = Math.max(
    SMALLEST_MARGIN_METRES,
    ...devices.map(({ metres }) => metres * MARGIN_SHARE),
  );
  const bounds = widen(boundsHolding([position, ...devices.map(({ aed }) => aed)]), margin);
  const user = { key: 'user', point: position, view: <View style={styles.user} /> };
  const pins = devices.map((device) => ({
    // Android draws a marker as a picture: a pin that looks different is a new marker.
    key: `${device.aed.id} ${device.rank} ${device.availability}`,
    point: device.aed,
    view: <RankPin device={device} />,
    onPress: () => onOpen(device.aed),
  }));
  return (
    <View aria-hidden style={styles.panel}>
      <MapView bounds={bounds} markers={[...pins.reverse(), user]} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    height: 260,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.muted,
  },
  user: {
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.primary,
  },
});
