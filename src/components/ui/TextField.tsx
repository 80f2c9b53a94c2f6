import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyleHook, useAppTheme } from '../../hooks/useAppTheme';
import { commonStyles } from '../../styles/commonStyles';
import {
  FONT_FAMILY,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '../../styles/tokens';
import type { IconName } from '../../types/action';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessibility label, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  errorMessage?: string | null;
  /** A control beside the field, such as its submit button. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  icon,
  errorMessage,
  accessory,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { value, onChangeText, multiline } = inputProps;

  return (
    <View style={styles.container}>
      <View style={commonStyles.row}>
        <View
          style={[
            styles.field,
            multiline && styles.multilineField,
            isFocused && styles.focusedField,
            Boolean(errorMessage) && styles.invalidField,
          ]}
        >
          {icon && <Icon name={icon} size={20} />}
          <TextInput
            aria-label={label}
            placeholder={label}
            autoCapitalize="none"
            autoCorrect={false}
            {...inputProps}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            keyboardAppearance={scheme}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.accent}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, multiline && styles.multilineInput]}
          />
          {value !== '' && (
            <IconButton
              icon="close-circle"
              iconSize={18}
              color="secondaryText"
              label={t('common.clear')}
              onPress={() => onChangeText('')}
              style={styles.clearButton}
            />
          )}
        </View>
        {accessory}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, text }) => ({
  container: { gap: spacing.sm },
  field: {
    ...commonStyles.row,
    flex: 1,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  multilineField: { alignItems: 'flex-start', borderRadius: radius.lg },
  focusedField: { borderColor: colors.accent },
  invalidField: { borderColor: colors.danger },
  // A line height misaligns the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILY,
    fontSize: text.body.fontSize,
    color: colors.text,
  },
  multilineInput: {
    height: 92,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  clearButton: { marginLeft: -spacing.sm, marginRight: -14 },
}));
