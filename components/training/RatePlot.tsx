import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Polyline, Rect, Text } from 'react-native-svg';
import { colors, fonts } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { GOOD_RATE, PRACTICE_MS, type Sample } from '@/src/trainer/rate';
import { placeOnScale } from './rateScale';

const WIDTH = 320;
const HEIGHT = 170;
const PLOT = { x: 30, y: 4, width: 274, height: 144 };
const SECONDS_MARKED = [0, 10, 20, 30];

const xOf = (atMs: number): number => PLOT.x + (PLOT.width * atMs) / PRACTICE_MS;
const yOf = (rate: number): number => PLOT.y + PLOT.height * (1 - placeOnScale(rate));

export function RatePlot({ samples }: { samples: Sample[] }): ReactElement {
  const { t } = useI18n();
  const { min, max } = GOOD_RATE;
  return (
    <View accessible role="img" aria-label={t('trainer.plot', GOOD_RATE)} style={styles.plot}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect {...PLOT} rx={8} fill={colors.muted} />
        <Rect {...PLOT} y={yOf(max)} height={yOf(min) - yOf(max)} fill={colors.goodBand} />
        <Polyline
          points={samples.map(({ atMs, rate }) => `${xOf(atMs)},${yOf(rate)}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <G fill={colors.textSecondary} fontFamily={fonts.semiBold} fontSize={12}>
          {[min, max].map((rate) => (
            <Text key={rate} x={PLOT.x - 5} y={yOf(rate) + 4} textAnchor="end">
              {rate}
            </Text>
          ))}
          {SECONDS_MARKED.map((seconds) => (
            <Text
              key={seconds}
              x={xOf(seconds * 1000)}
              y={HEIGHT - 4}
              textAnchor="middle"
            >{`${seconds} s`}</Text>
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ plot: { aspectRatio: WIDTH / HEIGHT } });
