import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorPicker } from '../../../components/ColorPicker';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SelectField } from '../../../components/SelectField';
import { SwitchRow } from '../../../components/SwitchRow';
import { INSTRUCTIONS, type Instruction } from '../../../domain/item';
import { spacing } from '../../../theme';
import { useItemField } from '../itemFormContext';
import { useDisclosure } from '../useDisclosure';
import { FormTextField } from './FormTextField';

export function MoreOptions(): ReactElement {
  const { t } = useTranslation();
  const { isOpen, toggle } = useDisclosure(['instructionText', 'notes']);
  const instruction = useItemField('instruction', ['instructionText']);
  const remindersEnabled = useItemField('remindersEnabled');
  const color = useItemField('color');

  function getInstructionLabel(value: Instruction | null): string {
    if (value === null) return t('itemEditor.more.noInstruction');
    return t(
      value === 'custom' ? 'itemEditor.more.customInstruction' : `common.instruction.${value}`,
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon={SlidersHorizontal}
        title={t('itemEditor.more.title')}
        description={t('itemEditor.more.description')}
        trailing={<Icon icon={isOpen ? ChevronUp : ChevronDown} size={20} />}
        isExpanded={isOpen}
        onPress={toggle}
      />
      {isOpen && (
        <View style={styles.fields}>
          <SelectField
            label={t('itemEditor.more.instruction')}
            options={[null, ...INSTRUCTIONS].map((value) => ({
              value,
              label: getInstructionLabel(value),
            }))}
            value={instruction.value}
            onChange={instruction.onChange}
          />
          {instruction.value === 'custom' && (
            <FormTextField name="instructionText" label={t('itemEditor.more.instructionText')} />
          )}
          <FormTextField name="notes" label={t('itemEditor.more.notes')} multiline />
          <ColorPicker
            label={t('itemEditor.more.color')}
            value={color.value}
            onChange={color.onChange}
          />
        </View>
      )}
      {isOpen && (
        <SwitchRow
          title={t('itemEditor.more.reminders')}
          description={t('itemEditor.more.remindersDescription')}
          value={remindersEnabled.value}
          onChange={remindersEnabled.onChange}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md, paddingVertical: spacing.md } });
