import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  colors,
  Icon,
  IconLine,
  radii,
  Section,
  spacing,
  Touchable,
} from '@/components/ui';
import { SMS_NUMBER, VOICE_NUMBERS } from '@/src/emergency/numbers';
import { useI18n } from '@/src/i18n/I18nProvider';
import { useCalling } from './CallContext';

export function NumberList(): ReactElement {
  const { t } = useI18n();
  const { call, text114, showPosition } = useCalling();
  return (
    <>
      <View style={styles.list}>
        {([...VOICE_NUMBERS, SMS_NUMBER] as const).map((number) => (
          <Touchable
            key={number}
            onPress={() => (number === SMS_NUMBER ? text114() : call(number))}
            style={styles.row}
          >
            <AppText variant="instruction" color="emergencyDark" style={styles.number}>
              {number}
            </AppText>
            <View style={styles.texts}>
              <AppText variant="heading">{t(`calling.name${number}`)}</AppText>
              <AppText variant="caption">{t(`calling.use${number}`)}</AppText>
            </View>
            <Icon name={number === SMS_NUMBER ? 'chatbubble' : 'call'} color="emergencyDark" />
          </Touchable>
        ))}
      </View>
      <Button look="night" icon="locate" label={t('calling.whereAmI')} onPress={showPosition} />
      <Section title={t('calling.whatToSay')}>
        <IconLine icon="call-outline" text={t('calling.sayPhone')} />
        <IconLine icon="chatbubble-outline" text={t('calling.sayWhat')} />
        <IconLine icon="location-outline" text={t('calling.sayWhere')} />
        <IconLine icon="people-outline" text={t('calling.sayHowMany')} />
        <AppText variant="strong">{t('calling.stayOnLine')}</AppText>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.emergencyTint,
  },
  number: { minWidth: 48 },
  texts: { flex: 1 },
});
