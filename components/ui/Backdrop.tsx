import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from './tokens';

export function Backdrop(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.page]}>
      <View style={[styles.circle, { width: 300, top: -110, right: -110 }]} />
      <View style={[styles.circle, { width: 220, top: '40%', left: -100 }]} />
      <View style={[styles.circle, { width: 260, bottom: -30, right: -90 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden', backgroundColor: colors.page },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.pageCircle,
  },
});
