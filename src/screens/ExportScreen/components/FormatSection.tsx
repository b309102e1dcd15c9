import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '../../../components/ChoiceRow';
import { ListGroup } from '../../../components/ListGroup';
import { EXPORT_FORMATS, type ExportFormat } from '../../../domain/exportRequest';

const FORMAT_STYLES = {
  pdf: { icon: FileText, tone: 'coral' },
  excel: { icon: FileSpreadsheet, tone: 'green' },
} as const;

interface FormatSectionProps {
  value: ExportFormat;
  onChange(format: ExportFormat): void;
}

export function FormatSection({ value, onChange }: FormatSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('exportScreen.format.title')}>
      <ListGroup>
        {EXPORT_FORMATS.map((format) => (
          <ChoiceRow
            key={format}
            {...FORMAT_STYLES[format]}
            role="radio"
            title={t(`exportScreen.format.${format}.title`)}
            description={t(`exportScreen.format.${format}.description`)}
            isChecked={format === value}
            onPress={() => onChange(format)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
