import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, IconLine, radii, spacing } from '@/components/ui';
import { formatDistance } from '@/src/defibrillators/directions';
import { useI18n } from '@/src/i18n/I18nProvider';
import type { Fix } from '@/src/services/location';

interface Props {
  fix: Fix;
  old: boolean;
  approximate: boolean;
}

/** Slimmer than a `Notice`: it sits above the answer, which must stay in view. */
export function PositionDoubts({ fix, old, approximate }: Props): ReactElement | null {
  const i18n = useI18n();
  const { t, formatTime } = i18n;
  const doubts: string[] = [];
  if (old) doubts.push(t('finder.oldPosition', { time: formatTime(new Date(fix.takenAt)) }));
  if (approximate) {
    doubts.push(
      fix.accuracy === null
        ? t('finder.unknownAccuracy')
        : t('finder.approximatePosition', { distance: formatDistance(fix.accuracy, i18n) }),
    );
  }
  if (doubts.length === 0) return null;
  return (
    <View style={styles.strip}>
      <IconLine icon="locate-outline" text={doubts.join(' ')} color="review" variant="control" />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.reviewTint },
});
