import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import type { DateTimePickerProps } from '../../platform';
import { toNativeDates, toPickerValue } from './pickerValue';

/** `UIDatePicker` has no 12/24-hour option. It takes the hour cycle from its locale. */
function getPickerLocale({ mode, format }: DateTimePickerProps): string {
  if (mode === 'date') return format.languageTag;
  return format.uses24HourClock ? 'en-GB' : 'en-US';
}

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { title, mode, value, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [selectedValue, setSelectedValue] = useState<string>(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.scrim} onPress={onCancel} />
      <View onAccessibilityEscape={onCancel} style={[styles.container, { paddingTop: insets.top }]}>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Text role="heading" variant="sheetTitle" style={styles.title}>
            {title}
          </Text>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.picker}>
            <NativeDateTimePicker
              {...toNativeDates({ ...props, value: selectedValue })}
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              locale={getPickerLocale(props)}
              themeVariant={isDark ? 'dark' : 'light'}
              accentColor={colors.accent}
              onValueChange={(_event, date) => setSelectedValue(toPickerValue(mode, date))}
            />
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              label={t('common.cancel')}
              variant="tonal"
              style={styles.button}
              onPress={onCancel}
            />
            <Button
              label={t('common.done')}
              style={styles.button}
              onPress={() => onConfirm(selectedValue)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Not the shared scrim: a Reanimated exit animation does not survive the unmounting of a Modal.
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.card,
  },
  title: { paddingHorizontal: spacing.gutter },
  picker: { alignItems: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  button: { flex: 1 },
}));
