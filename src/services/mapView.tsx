import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { Bounds, Point } from '@/src/defibrillators/grid';

export interface MapMarker {
  key: string;
  point: Point;
  /** Drawn centred on the point. */
  view: ReactElement;
  onPress?: () => void;
}

export interface MapViewProps {
  /** The least that the map shows. */
  bounds: Bounds;
  /** Each is drawn over the ones before it. */
  markers: MapMarker[];
}

/** Fills its parent. It zooms but doesn't pan, so that a swipe over it scrolls the page. */
export function PhoneMapView({ bounds, markers }: MapViewProps): ReactElement {
  const { south, west, north, east } = bounds;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={{
        latitude: (south + north) / 2,
        longitude: (west + east) / 2,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      }}
      userInterfaceStyle="light"
      scrollEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {markers.map(({ key, point, view, onPress }, index) => (
        <Marker
          key={key}
          coordinate={{ latitude: point.lat, longitude: point.lon }}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={index}
          onPress={onPress}
        >
          {view}
        </Marker>
      ))}
    </MapView>
  );
}
