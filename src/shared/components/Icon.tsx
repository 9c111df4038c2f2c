import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { type TextColor, textColors } from '@/lib/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the enclosing control supplies the accessible name. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={textColors[color]} />;
}
