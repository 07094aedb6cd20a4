import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { MapViewProps } from '@/src/services/mapView';

const MARKER_BOX = 32;

/** Markers in their true places, over made-up streets. */
export function MapViewStandIn({ bounds, markers }: MapViewProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { south, west, north, east } = bounds;
  const narrowing = Math.cos((south * Math.PI) / 180);
  const scale = Math.min(height / (north - south), width / ((east - west) * narrowing));
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Svg width="100%" height="100%" viewBox="0 0 360 240" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={240} fill="#E8EDF4" />
        <Path d="M292 74 360 80V124L296 126Z" fill="#D3EBD9" />
        <Path d="M-10 215Q150 160 370 212" stroke="#BFDBFE" strokeWidth={26} fill="none" />
        <Path
          d="M0 48 360 78M0 136 360 126M58 0 108 240M206 0 168 240M286 0 304 240"
          stroke="#FFFFFF"
          strokeWidth={8}
        />
      </Svg>
      {markers.map(({ key, point, view, onPress }) => {
        const left = width / 2 + (point.lon - (west + east) / 2) * narrowing * scale;
        const top = height / 2 - (point.lat - (south + north) / 2) * scale;
        return (
          <Pressable
            key={key}
            testID="marker"
            accessible={false}
            onPress={onPress}
            style={[styles.marker, { left, top }]}
          >
            {view}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_BOX,
    height: MARKER_BOX,
    margin: -MARKER_BOX / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
