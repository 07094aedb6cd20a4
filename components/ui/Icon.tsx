import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { colors, type ColorName } from './tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons decorate: the text or label beside them carries the meaning. */
export function Icon({ name, size = 22, color = 'icon' }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
