import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...textProps
}: Props): ReactElement {
  const { maxScale, ...font } = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[font, { color: colors[color] }, centered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
