import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

interface IllustrationProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function Illustration({ icon, tone = 'accent' }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.halo, { backgroundColor: colors.tones[tone].tint }]}>
      <View style={[styles.disc, { backgroundColor: colors.card }]}>
        <Icon icon={icon} color={tone} size={52} strokeWidth={1.6} />
      </View>
      <View style={styles.upperTile}>
        <IconTile icon={Bell} tone="amber" size={42} />
      </View>
      <View style={styles.lowerTile}>
        <IconTile icon={Pill} tone="violet" size={42} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', padding: 22, borderRadius: radii.full },
  disc: { padding: 26, borderRadius: radii.full },
  upperTile: { position: 'absolute', top: 4, right: -14, transform: [{ rotate: '12deg' }] },
  lowerTile: { position: 'absolute', bottom: 8, left: -16, transform: [{ rotate: '-10deg' }] },
});
