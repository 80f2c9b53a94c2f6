import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MUTE_KIND_ICONS } from '../components/settings/FilterRows';
import { AppText } from '../components/ui/AppText';
import { BottomInset } from '../components/ui/BottomInset';
import { StackHeader } from '../components/ui/HeaderBar';
import { ListRow } from '../components/ui/ListRow';
import { PillButton } from '../components/ui/PillButton';
import { Screen } from '../components/ui/Screen';
import { StatusMessage } from '../components/ui/StatusMessage';
import { TextField } from '../components/ui/TextField';
import { useAppSelector } from '../hooks/storeHooks';
import { createStyleHook } from '../hooks/useAppTheme';
import { useMuteActions } from '../hooks/useMuteActions';
import type { ScreenProps } from '../navigation/routes';
import { selectMuteRulesOfKind } from '../store/mutes';
import { commonStyles, createBottomHairline } from '../styles/commonStyles';
import { spacing } from '../styles/tokens';

export function FilterListScreen({ route }: ScreenProps<'FilterList'>): ReactNode {
  const { kind } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { addRule, deleteRule } = useMuteActions();
  const rules = useAppSelector((state) => selectMuteRulesOfKind(state, kind));
  const sortedRules = useMemo(
    () => [...rules].sort((first, second) => second.createdAt - first.createdAt),
    [rules],
  );
  const [input, setInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleInputChange(nextInput: string): void {
    setInput(nextInput);
    setErrorMessage(null);
  }

  function handleSubmit(): void {
    const message = addRule(kind, input);
    setErrorMessage(message);
    if (!message) setInput('');
  }

  return (
    <Screen>
      <StackHeader title={t(`filters.${kind}.title`)} />
      <View style={styles.form}>
        <TextField
          label={t(`filters.${kind}.inputLabel`)}
          value={input}
          errorMessage={errorMessage}
          inputMode={kind === 'domain' ? 'url' : 'text'}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={handleInputChange}
          onSubmitEditing={handleSubmit}
          accessory={<PillButton label={t('common.add')} onPress={handleSubmit} />}
        />
      </View>
      <FlashList
        data={sortedRules}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: rule }) => (
          <ListRow
            icon={MUTE_KIND_ICONS[kind]}
            label={rule.value}
            action={{
              icon: 'delete-outline',
              label: t('filters.delete', { value: rule.value }),
              onPress: () => deleteRule(rule),
            }}
            style={styles.row}
          />
        )}
        ListEmptyComponent={
          <StatusMessage
            icon={MUTE_KIND_ICONS[kind]}
            title={t(`filters.${kind}.emptyTitle`)}
            message={t(`filters.${kind}.description`)}
            placement="inline"
          />
        }
        ListFooterComponent={
          <View style={commonStyles.paddedColumn}>
            {rules.length > 0 && (
              <AppText variant="metadata" color="secondaryText">
                {t(`filters.${kind}.description`)}
              </AppText>
            )}
            <BottomInset />
          </View>
        }
      />
    </Screen>
  );
}

const useStyles = createStyleHook((theme) => ({
  form: { padding: spacing.lg, paddingBottom: spacing.sm },
  row: createBottomHairline(theme),
}));
