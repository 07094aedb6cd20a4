import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { illustrations } from '@/assets/illustrations';
import { colors, radii } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { PICTURE_DESCRIPTIONS } from '@/src/pictures/descriptions';
import type { PictureId } from '@/src/pictures/pictureId';

const ASPECT_RATIO = 4 / 3;

interface Props {
  id: PictureId;
  /** Hides it from screen readers, inside a control that has its own name. */
  decorative?: boolean;
  maxHeight?: number;
  style?: StyleProp<ViewStyle>;
}

/** A bundled illustration, as wide as its parent unless `style` says. */
export function Picture({ id, decorative = false, maxHeight, style }: Props): ReactElement {
  const { localize } = useI18n();
  const description = decorative ? undefined : PICTURE_DESCRIPTIONS[id];
  return (
    <View
      accessible={!decorative}
      aria-hidden={decorative}
      role="img"
      aria-label={description && localize(description)}
      style={[
        styles.frame,
        maxHeight !== undefined && { maxWidth: maxHeight * ASPECT_RATIO },
        style,
      ]}
    >
      <Image source={illustrations[id]} contentFit="contain" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The frame takes the cap: on one view, Yoga would apply the aspect ratio before `maxWidth`.
  frame: {
    width: '100%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.primaryTint,
  },
  image: { width: '100%', aspectRatio: ASPECT_RATIO },
});
