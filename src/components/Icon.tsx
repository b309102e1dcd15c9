import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getForegroundColor, sizes, useTheme, type ForegroundColor } from '../theme';

interface IconProps {
  icon: LucideIcon;
  color?: ForegroundColor;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'secondary',
  size = sizes.icon,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={getForegroundColor(colors, color)} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
