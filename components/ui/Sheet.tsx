import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '@/src/i18n/I18nProvider';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { colors, COLUMN_WIDTH, durations, radii, spacing } from './tokens';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet, open for as long as it is rendered. The modal around it holds a screen reader's
 * focus and takes Android's back button. iOS presents one modal at a time: to go from one sheet
 * to another, keep the `Sheet` and change what is in it.
 */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  // A screen's sheet must not cover the emergency mode that a shortcut opens over that screen.
  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener('blur', onClose), [onClose, screen]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.scrim} onAccessibilityEscape={onClose}>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          handleComponent={Handle}
          backgroundComponent={null}
          animationConfigs={{ duration: durations.slow }}
          topInset={insets.top + spacing.lg}
          onClose={onClose}
          style={styles.sheet}
        >
          <BottomSheetScrollView key={title}>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              <View style={styles.header}>
                <AppText role="heading" variant="title" style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** The library's own handle and background announce themselves in English. */
function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  content: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
