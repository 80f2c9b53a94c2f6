import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BYTES_PER_MEGABYTE,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ENTRY_COUNT,
} from '../../constants/limits';
import type { ImportSource } from '../../hooks/useImportSource';
import { spacing } from '../../styles/tokens';
import { PillButton } from '../ui/PillButton';
import { TextField } from '../ui/TextField';

const LIMITS = { megabytes: MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE, limit: MAX_IMPORT_ENTRY_COUNT };

export function ImportSourceField({
  input,
  content,
  changeInput,
  pickFile,
}: ImportSource): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <TextField
        multiline
        label={t('import.inputLabel')}
        placeholder={t('import.placeholder')}
        value={input}
        onChangeText={changeInput}
        errorMessage={
          content?.kind === 'failure' ? t(`import.errors.${content.reason}`, LIMITS) : null
        }
      />
      <PillButton
        size="small"
        variant="outlined"
        icon="file-document-outline"
        label={t('import.pickFile')}
        onPress={pickFile}
        style={styles.fileButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  fileButton: { alignSelf: 'flex-start' },
});
