import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, spacing, useIsLargeText, type Tone } from '../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  description?: string;
  /** The current setting, at the right or, with large text, under the title. */
  value?: string;
  /** Drawn in a tile of `tone`. */
  icon?: LucideIcon;
  /** `danger` also colors the title. */
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron; `null` removes it. It may hold a control only in a row without `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  role?: 'button' | 'link' | 'switch' | 'checkbox' | 'radio';
  isChecked?: boolean;
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A row of a `ListGroup` or a sheet. Its accessible name is "title" or "title, value". */
export function ListRow({
  title,
  description,
  value,
  icon,
  tone = 'accent',
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={20} />,
  role,
  isChecked,
  isExpanded,
  style,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading}
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} size={36} />}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text weight="semiBold" color={tone === 'danger' ? 'danger' : 'primary'}>
            {title}
          </Text>
          {description ? (
            <Text variant="caption" color="secondary">
              {description}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="detail" color="secondary" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-label={value ? `${title}, ${value}` : title}
      accessibilityHint={description}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  body: isLargeText
    ? { flex: 1 }
    : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: isLargeText ? {} : { flex: 1 },
  value: isLargeText ? {} : { maxWidth: '50%', textAlign: 'right' },
}));
