import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, Icon, radii, type IconName } from '@/components/ui';
import { useServices } from '@/src/services/ServicesContext';
import type { Product, ProductCategory } from '@/src/shop/product';

const ICONS: Record<ProductCategory, IconName> = {
  kit: 'briefcase-outline',
  defibrillator: 'flash-outline',
  dressing: 'bandage-outline',
  other: 'cube-outline',
};

/** The seller's photo, uncropped. The category's icon shows until it loads, or if it never does. */
export function ProductPhoto({ product }: { product: Product }): ReactElement {
  const { photoSource } = useServices();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const { imageUrl, category } = product;
  return (
    <View aria-hidden style={styles.square}>
      {loadedUrl !== imageUrl && (
        <View style={styles.noPhoto}>
          <Icon name={ICONS[category]} size={48} />
        </View>
      )}
      {imageUrl !== '' && (
        <Image
          source={photoSource(imageUrl)}
          contentFit="contain"
          onLoad={() => setLoadedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: '100%', aspectRatio: 1, overflow: 'hidden', borderRadius: radii.lg },
  noPhoto: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.muted,
  },
});
