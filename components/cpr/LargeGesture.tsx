import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Picture } from '@/components/pictures/Picture';
import { AppText, useShortScreen } from '@/components/ui';
import type { Gesture } from '@/src/cpr/gestures';
import { useI18n } from '@/src/i18n/I18nProvider';
import { GestureRow } from './GestureRow';

/** What the bars and the texts around the picture take of the screen's height. */
const HEIGHT_TAKEN = 650;
const SMALLEST_HEIGHT = 130;

/** A gesture drawn as large as it can be while the texts under it stay on screen. */
export function LargeGesture({ gesture }: { gesture: Gesture }): ReactElement {
  const { t } = useI18n();
  const { height } = useWindowDimensions();
  if (useShortScreen()) return <GestureRow gesture={gesture} />;
  return (
    <>
      <Picture id={gesture.picture} maxHeight={Math.max(SMALLEST_HEIGHT, height - HEIGHT_TAKEN)} />
      <AppText variant="button" color="white">
        {t(gesture.text)}
      </AppText>
    </>
  );
}
