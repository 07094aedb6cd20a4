import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, colors, Icon, radii, spacing, targets, Touchable } from '@/components/ui';
import { SMS_NUMBER, VOICE_NUMBERS } from '@/src/emergency/numbers';
import { useI18n } from '@/src/i18n/I18nProvider';
import { useCalling } from './CallContext';

const [MEDICAL_NUMBER, ...OTHER_NUMBERS] = VOICE_NUMBERS;

/** A large 15, 114 and the call sheet. With `everyNumber`, 18, 17 and 112 are one tap too. */
export function CallBar({ everyNumber = false }: { everyNumber?: boolean }): ReactElement {
  const { t } = useI18n();
  const { call, text114, showNumbers } = useCalling();
  return (
    <View style={styles.bar}>
      {everyNumber && (
        <View style={styles.row}>
          {OTHER_NUMBERS.map((number) => (
            <Touchable
              key={number}
              aria-label={`${t('calling.call', { number })}, ${t(`calling.name${number}`)}`}
              onPress={() => call(number)}
              style={[styles.key, styles.wide]}
            >
              <KeyFace caption={t(`calling.name${number}`)}>{number}</KeyFace>
            </Touchable>
          ))}
        </View>
      )}
      <View style={styles.row}>
        <Touchable
          onPress={() => call(MEDICAL_NUMBER)}
          style={[styles.key, styles.wide, styles.medical]}
        >
          <Icon name="call" color="white" />
          <AppText variant="bar" color="white" centered style={styles.shrinks}>
            {t('calling.call', { number: MEDICAL_NUMBER })}
          </AppText>
        </Touchable>
        <Touchable
          aria-label={`${SMS_NUMBER} ${t('calling.sms')}`}
          onPress={() => text114()}
          style={styles.key}
        >
          <KeyFace caption={t('calling.sms')}>{SMS_NUMBER}</KeyFace>
        </Touchable>
        <Touchable aria-label={t('calling.moreNumbers')} onPress={showNumbers} style={styles.key}>
          <KeyFace caption={t('calling.more')}>•••</KeyFace>
        </Touchable>
      </View>
    </View>
  );
}

function KeyFace({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  return (
    <>
      <AppText variant="bar" color="white">
        {children}
      </AppText>
      <AppText variant="tab" color="white">
        {caption}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: {
    minWidth: 54,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.nightControl,
  },
  wide: { flex: 1 },
  medical: {
    minHeight: targets.callBar,
    flexDirection: 'row',
    gap: spacing.sm,
    backgroundColor: colors.emergency,
  },
  shrinks: { flexShrink: 1 },
});
