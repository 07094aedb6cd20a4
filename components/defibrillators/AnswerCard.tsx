import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Icon,
  spacing,
  Touchable,
  useLargeText,
  useShortScreen,
} from '@/components/ui';
import type { Aed } from '@/src/defibrillators/aed';
import type { RankedAed } from '@/src/defibrillators/recommend';
import { useI18n } from '@/src/i18n/I18nProvider';
import { AccessLines } from './AccessLines';
import { AvailabilityPill } from './AvailabilityPill';
import { Distance } from './Distance';
import { RankPin } from './RankPin';
import { WalkButton } from './WalkButton';

interface Props {
  device: RankedAed;
  /** For the device to try when the first turns out to be locked in. */
  second?: boolean;
  onOpen: (aed: Aed) => void;
}

/** A device to go to. Whatever could push the button off a small screen comes after it. */
export function AnswerCard({ device, second, onOpen }: Props): ReactElement {
  const { t } = useI18n();
  const short = useShortScreen();
  const largeText = useLargeText();
  const { aed, metres, availability } = device;
  const pill = <AvailabilityPill availability={availability} />;
  return (
    <Card style={styles.stack}>
      {second && (
        <AppText role="heading" variant="section" color="textSecondary">
          {t('finder.surer')}
        </AppText>
      )}
      <Touchable onPress={() => onOpen(aed)} style={styles.stack}>
        <View style={styles.heading}>
          <RankPin device={device} />
          <AppText
            variant={short || second ? 'bar' : 'title'}
            numberOfLines={2}
            style={styles.name}
          >
            {aed.name}
          </AppText>
          <Icon name="chevron-forward" size={18} />
        </View>
        <Distance metres={metres} />
        {!largeText && pill}
      </Touchable>
      <WalkButton to={aed} look={second ? 'secondary' : undefined} />
      {largeText && pill}
      {!second && <AccessLines aed={aed} small />}
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
