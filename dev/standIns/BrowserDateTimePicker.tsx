import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../src/components/Button';
import { Overlay } from '../../src/components/Overlay';
import { Scrim } from '../../src/components/Scrim';
import { Text } from '../../src/components/Text';
import type { DateTimePickerProps } from '../../src/platform/platform';
import { createThemedStyles, getTextStyle, radii, spacing, useTheme } from '../../src/theme';

/** The browser's own date or time input in a dialog. The input follows the browser's locale. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { title, mode, minimumDate, maximumDate = '9999-12-31', onConfirm, onCancel } = props;
  const [value, setValue] = useState(props.value);
  const [isValid, setIsValid] = useState(true);
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { fontFamily, fontSize } = getTextStyle('title', 1, 'semiBold');
  return (
    <Overlay onRequestClose={onCancel}>
      <Scrim onPress={onCancel} />
      <View role="dialog" aria-label={title} style={styles.dialog}>
        <Text role="heading" variant="sheetTitle">
          {title}
        </Text>
        <input
          aria-label="Picker value"
          type={mode}
          required
          min={minimumDate}
          max={maximumDate}
          defaultValue={value}
          onChange={({ target }) => {
            setValue(target.value);
            setIsValid(target.validity.valid);
          }}
          style={{
            padding: spacing.lg,
            border: `1px solid ${isValid ? colors.outline : colors.danger}`,
            borderRadius: radii.input,
            backgroundColor: colors.panel,
            color: colors.text,
            colorScheme: isDark ? 'dark' : 'light',
            fontFamily,
            fontSize,
          }}
        />
        <View style={styles.buttons}>
          <Button
            label="Cancel"
            accessibilityLabel="Cancel picker"
            variant="tonal"
            style={styles.button}
            onPress={onCancel}
          />
          <Button
            label="Confirm"
            accessibilityLabel="Confirm picker"
            isDisabled={!isValid}
            style={styles.button}
            onPress={() => onConfirm(value)}
          />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    gap: spacing.lg,
    marginHorizontal: spacing.gutter,
    marginVertical: 'auto',
    padding: spacing.xl,
    borderRadius: radii.panel,
    backgroundColor: colors.card,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
}));
