import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  getForegroundColor,
  getTextStyle,
  useTheme,
  type FontWeight,
  type ForegroundColor,
  type TextVariant,
} from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ForegroundColor;
  align?: 'center' | 'right';
  /** Gives all digits one width, for times and counts. */
  isTabular?: boolean;
  /** Limits the user's text scale where the container cannot grow, such as a calendar cell. */
  maxScale?: number;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  weight,
  color = 'primary',
  align,
  isTabular = false,
  maxScale = Infinity,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, textScale } = useTheme();
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        getTextStyle(variant, Math.min(textScale, maxScale), weight),
        { color: getForegroundColor(colors, color), textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
