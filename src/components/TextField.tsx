import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useSheetAutoFocus } from '../hooks/useSheetAutoFocus';
import { createThemedStyles, getTextStyle, sizes, spacing, useTheme } from '../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Text } from './Text';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A unit shown after the text, such as "tablets". */
  suffix?: string;
  /** A control inside the box, such as an `IconButton`. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  suffix,
  trailing,
  ref,
  autoFocus,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const sheet = useBottomSheetInternal(true);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  useSheetAutoFocus(input, autoFocus && sheet ? sheet.animatedIndex : null);

  // A sheet rises above the keyboard only while a custom input is registered as its target.
  function setSheetTarget(target: number | undefined): void {
    sheet?.animatedKeyboardState.set({ ...sheet.animatedKeyboardState.get(), target });
  }

  const handleFocus: TextInputProps['onFocus'] = (event) => {
    setSheetTarget(event.nativeEvent.target);
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur: TextInputProps['onBlur'] = (event) => {
    setSheetTarget(undefined);
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          !!error && fieldStyles.invalidBox,
        ]}
      >
        <TextInput
          ref={input}
          autoFocus={autoFocus && !sheet}
          aria-label={label}
          accessibilityHint={error ?? hint}
          allowFontScaling={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {suffix ? (
          <Text color="secondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, textScale }) => {
  // No `lineHeight`: on iOS it shifts the text of a single-line input off center.
  const { fontFamily, fontSize } = getTextStyle('name', textScale, 'regular');
  return {
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      fontFamily,
      fontSize,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multilineInput: {
      minHeight: 96 * textScale,
      paddingVertical: spacing.md,
      textAlignVertical: 'top',
    },
    suffix: { paddingRight: 14 },
  };
});
