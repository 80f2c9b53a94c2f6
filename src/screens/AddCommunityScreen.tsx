import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  CommunitySearchResults,
  SuggestedCommunities,
} from '../components/communities/CommunityResults';
import { BottomInset } from '../components/ui/BottomInset';
import { StackHeader } from '../components/ui/HeaderBar';
import { PillButton } from '../components/ui/PillButton';
import { Screen } from '../components/ui/Screen';
import { TextField } from '../components/ui/TextField';
import { useAddCommunityForm } from '../hooks/useAddCommunityForm';
import { useDebouncedSearchText } from '../hooks/useDebouncedSearchText';
import { spacing } from '../styles/tokens';

export function AddCommunityScreen(): ReactNode {
  const { t } = useTranslation();
  const { input, name, isLink, isChecking, errorMessage, changeInput, submitInput } =
    useAddCommunityForm();
  const searchText = useDebouncedSearchText(name);

  return (
    <Screen>
      <StackHeader title={t('addCommunity.title')} />
      <View style={styles.field}>
        <TextField
          autoFocus
          icon="magnify"
          label={t('addCommunity.inputLabel')}
          value={input}
          errorMessage={errorMessage}
          returnKeyType="done"
          onChangeText={changeInput}
          onSubmitEditing={submitInput}
          accessory={
            <PillButton
              label={t(isLink ? 'common.open' : 'common.add')}
              isBusy={isChecking}
              onPress={submitInput}
            />
          }
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        {searchText ? <CommunitySearchResults searchText={searchText} /> : <SuggestedCommunities />}
        <BottomInset extraHeight={spacing.lg} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { padding: spacing.lg, paddingBottom: spacing.xs } });
