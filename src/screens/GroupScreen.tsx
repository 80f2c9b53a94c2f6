import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CommunityAvatar } from '../components/communities/CommunityAvatar';
import { CheckboxRow } from '../components/ui/CheckboxRow';
import { FooterBar } from '../components/ui/FooterBar';
import { StackHeader } from '../components/ui/HeaderBar';
import { IconButton } from '../components/ui/IconButton';
import { PillButton } from '../components/ui/PillButton';
import { Screen } from '../components/ui/Screen';
import { SectionLabel } from '../components/ui/SectionLabel';
import { TextField } from '../components/ui/TextField';
import { useDiscardConfirmation } from '../components/ui/useDiscardConfirmation';
import { MAX_GROUP_COUNT, MAX_GROUP_NAME_LENGTH } from '../constants/limits';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useFollowedCommunityDetails } from '../hooks/useCommunityDetails';
import { useShowRemovalToast } from '../hooks/useShowRemovalToast';
import type { ScreenProps } from '../navigation/routes';
import { deleteGroup, saveGroup, selectGroup, type GroupError } from '../store/groups';
import { selectSubscriptions } from '../store/subscriptions';
import { spacing } from '../styles/tokens';
import { toggleSetValue } from '../utils/set';

const LIMITS = { maxLength: MAX_GROUP_NAME_LENGTH, limit: MAX_GROUP_COUNT };

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showRemovalToast = useShowRemovalToast();
  const subscriptions = useAppSelector(selectSubscriptions);
  const communitiesByName = useFollowedCommunityDetails();
  const [originalGroup] = useState(
    useAppSelector((state) => selectGroup(state, route.params.groupId)),
  );
  const [initialDraft] = useState({
    name: originalGroup?.name ?? '',
    memberNames: new Set(originalGroup?.communityNames),
  });
  const [draft, setDraft] = useState(initialDraft);
  const [error, setError] = useState<GroupError | null>(null);
  const hasChangedMembers = subscriptions.some(
    ({ name }) => draft.memberNames.has(name) !== initialDraft.memberNames.has(name),
  );
  const leaveScreen = useDiscardConfirmation(draft.name !== initialDraft.name || hasChangedMembers);

  function handleNameChange(name: string): void {
    setDraft({ ...draft, name });
    setError(null);
  }

  function handleSave(): void {
    const saveError = dispatch(
      saveGroup({ name: draft.name, communityNames: [...draft.memberNames] }, originalGroup),
    );
    setError(saveError);
    if (!saveError) leaveScreen();
  }

  function handleDelete(groupId: string): void {
    const removedRecords = dispatch(deleteGroup(groupId));
    showRemovalToast(t('groups.deleted'), removedRecords);
    leaveScreen();
  }

  return (
    <Screen>
      <StackHeader title={t(originalGroup ? 'groups.edit' : 'groups.new')}>
        {originalGroup && (
          <IconButton
            icon="delete-outline"
            color="danger"
            label={t('groups.delete')}
            onPress={() => handleDelete(originalGroup.id)}
          />
        )}
      </StackHeader>
      <View style={styles.field}>
        <TextField
          icon="folder-outline"
          label={t('groups.name')}
          value={draft.name}
          errorMessage={error && t(`groups.errors.${error}`, LIMITS)}
          autoFocus={!originalGroup}
          autoCapitalize="sentences"
          returnKeyType="done"
          onChangeText={handleNameChange}
        />
      </View>
      <SectionLabel title={t('groups.selectedCount', { count: draft.memberNames.size })} />
      <FlashList
        data={subscriptions}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: { name, displayName } }) => (
          <CheckboxRow
            leading={<CommunityAvatar name={name} iconUrl={communitiesByName.get(name)?.iconUrl} />}
            label={displayName}
            isChecked={draft.memberNames.has(name)}
            onPress={() =>
              setDraft({ ...draft, memberNames: toggleSetValue(draft.memberNames, name) })
            }
          />
        )}
      />
      <FooterBar>
        <PillButton label={t('groups.save')} onPress={handleSave} />
      </FooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { padding: spacing.lg, paddingBottom: 0 } });
