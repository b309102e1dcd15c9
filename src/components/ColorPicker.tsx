import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PALETTE_COLORS, type PaletteColor } from '../domain/item';
import { radii, useTheme } from '../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ColorPickerProps {
  label: string;
  value: PaletteColor;
  onChange(color: PaletteColor): void;
}

export function ColorPicker({ label, value, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {PALETTE_COLORS.map((color) => {
          const { foreground, tint } = colors.tones[color];
          const isSelected = color === value;
          return (
            <Touchable
              key={color}
              role="radio"
              aria-label={t(`components.color.${color}`)}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              style={styles.target}
            >
              <View style={[styles.swatch, { backgroundColor: isSelected ? foreground : tint }]}>
                {isSelected ? (
                  <Icon icon={Check} color="onAccent" size={20} strokeWidth={3} />
                ) : (
                  <View style={[styles.dot, { backgroundColor: foreground }]} />
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  target: { width: '25%', padding: 4 },
  swatch: { height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  dot: { width: 16, height: 16, borderRadius: radii.full },
});
