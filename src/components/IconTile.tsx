import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, sizes, useTheme, type Tone } from '../theme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = sizes.tile }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: (radii.tile * size) / sizes.tile,
        backgroundColor: colors.tones[tone].tint,
      }}
    >
      <Icon icon={icon} color={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}
