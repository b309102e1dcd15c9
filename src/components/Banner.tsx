import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Makes the whole banner a button. */
  onPress?(): void;
}

export function Banner({ tone, icon, title, message, onPress }: BannerProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const style = [styles.banner, { backgroundColor: colors.tones[tone].tint }];
  const content = (
    <>
      {!isLargeText && <Icon icon={icon} color={tone} />}
      <View style={styles.texts}>
        <Text weight="semiBold" color={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="detail" color="secondary">
            {message}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role={tone === 'danger' ? 'alert' : undefined} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon icon={ChevronRight} color={tone} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});
