import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EqualColumns } from '../../../components/EqualColumns';
import { IconButton } from '../../../components/IconButton';
import { ItemTile } from '../../../components/ItemTile';
import { NameLookupSheet } from '../../../components/NameLookupSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SelectField } from '../../../components/SelectField';
import { ITEM_KINDS, UNITS } from '../../../domain/item';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { spacing } from '../../../theme';
import { useItemField } from '../itemFormContext';
import { FormTextField } from './FormTextField';

/** A longer name needs the room, so the lookup button shrinks to its icon. */
const MAX_NAME_LENGTH_BESIDE_BUTTON = 14;

export function BasicsCard({ needsRecount }: { needsRecount: boolean }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const name = useItemField('name');
  const kind = useItemField('kind');
  const unit = useItemField('unit');
  const color = useItemField('color');
  const quantityInput = useRef<TextInput>(null);
  const [isLookupOpen, setIsLookupOpen] = useState(false);

  const openLookup = (): void => setIsLookupOpen(true);
  const lookupButton = (
    <Button
      variant="text"
      icon={Search}
      label={t('itemEditor.lookUpName')}
      onPress={openLookup}
      style={styles.lookupButton}
    />
  );
  const inlineLookupButton =
    name.value.length > MAX_NAME_LENGTH_BESIDE_BUTTON ? (
      <IconButton
        icon={Search}
        color="accent"
        label={t('itemEditor.lookUpName')}
        onPress={openLookup}
      />
    ) : (
      lookupButton
    );

  return (
    <Card>
      <FormTextField
        name="name"
        label={t('itemEditor.name')}
        placeholder={isNarrow ? undefined : t('itemEditor.namePlaceholder')}
        autoCapitalize="sentences"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => quantityInput.current?.focus()}
        trailing={!isNarrow && inlineLookupButton}
      />
      {isNarrow && lookupButton}
      <SegmentedControl
        label={t('itemEditor.kind')}
        options={ITEM_KINDS.map((value) => ({ value, label: t(`common.kind.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <EqualColumns>
        <FormTextField
          ref={quantityInput}
          name="quantity"
          label={t('itemEditor.quantity')}
          hint={needsRecount ? t('itemEditor.recountHint') : undefined}
          inputMode="decimal"
          selectTextOnFocus
        />
        <SelectField
          label={t('itemEditor.unit')}
          options={UNITS.map((value) => ({
            value,
            label: t(`itemEditor.unitName.${value}`),
            leading: <ItemTile unit={value} color={color.value} size={36} />,
          }))}
          value={unit.value}
          onChange={unit.onChange}
        />
      </EqualColumns>
      {isLookupOpen && (
        <NameLookupSheet
          initialQuery={name.value}
          onSelect={name.onChange}
          onClose={() => setIsLookupOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  lookupButton: { gap: spacing.xs, paddingLeft: 0, paddingRight: spacing.md },
});
