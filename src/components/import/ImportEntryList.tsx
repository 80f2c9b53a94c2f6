import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SUBSCRIPTION_COUNT } from '../../constants/limits';
import { useShowToast } from '../../contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { createStyleHook } from '../../hooks/useAppTheme';
import type { ImportEntry } from '../../services/import/parseImportText';
import {
  followCommunities,
  selectFollowCapacity,
  selectFollowedNames,
} from '../../store/subscriptions';
import { createBottomHairline } from '../../styles/commonStyles';
import { toggleSetValue } from '../../utils/set';
import { truncateText } from '../../utils/text';
import { AVATAR_SIZE, CommunityAvatar } from '../communities/CommunityAvatar';
import { Badge } from '../ui/Badge';
import { CheckboxRow } from '../ui/CheckboxRow';
import { FieldError } from '../ui/FieldError';
import { FooterBar } from '../ui/FooterBar';
import { IconDisc } from '../ui/IconDisc';
import { ListRow } from '../ui/ListRow';
import { PillButton } from '../ui/PillButton';

const MAX_INVALID_NAME_LENGTH = 60;

export function ImportEntryList({
  entries,
  onDone,
}: {
  entries: ImportEntry[];
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const followedNames = useAppSelector(selectFollowedNames);
  const capacity = useAppSelector(selectFollowCapacity);
  const [deselectedNames, setDeselectedNames] = useState<ReadonlySet<string>>(new Set());

  const newNames = entries
    .filter(({ name, isValid }) => isValid && !followedNames.has(name.toLowerCase()))
    .map(({ name }) => name);
  const selectedNames = newNames.filter((name) => !deselectedNames.has(name));
  const isAllSelected = selectedNames.length === newNames.length;
  const importCount = Math.min(selectedNames.length, capacity);

  function importSelectedNames(): void {
    const { addedNames, overLimitNames } = dispatch(followCommunities(selectedNames));
    showToast(t('import.imported', { count: addedNames.length }));
    if (overLimitNames.length === 0) onDone();
  }

  function renderEntry({ item: { name, isValid } }: { item: ImportEntry }): ReactElement {
    if (!isValid) {
      return (
        <ListRow
          leading={<IconDisc icon="close" size={AVATAR_SIZE} color="danger" />}
          label={truncateText(name, MAX_INVALID_NAME_LENGTH)}
          labelColor="secondaryText"
          trailing={<Badge label={t('import.invalid')} color="danger" />}
        />
      );
    }
    const rowProps = { label: name, leading: <CommunityAvatar name={name} /> };
    return followedNames.has(name.toLowerCase()) ? (
      <ListRow
        {...rowProps}
        labelColor="secondaryText"
        trailing={<Badge label={t('import.alreadyFollowed')} />}
      />
    ) : (
      <CheckboxRow
        {...rowProps}
        isChecked={!deselectedNames.has(name)}
        onPress={() => setDeselectedNames(toggleSetValue(deselectedNames, name))}
      />
    );
  }

  return (
    <>
      <FlashList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={({ name }) => name}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          newNames.length > 0 ? (
            <CheckboxRow
              label={t('import.selectAll')}
              description={t('import.foundCount', { count: entries.length })}
              isChecked={isAllSelected}
              onPress={() => setDeselectedNames(new Set(isAllSelected ? newNames : []))}
              style={styles.selectAll}
            />
          ) : null
        }
      />
      <FooterBar>
        {selectedNames.length > capacity && (
          <FieldError
            message={t('import.overLimit', {
              count: selectedNames.length - capacity,
              limit: MAX_SUBSCRIPTION_COUNT,
            })}
          />
        )}
        <PillButton
          label={t('import.submit', { count: importCount })}
          disabled={importCount === 0}
          onPress={importSelectedNames}
        />
      </FooterBar>
    </>
  );
}

const useStyles = createStyleHook((theme) => ({ selectAll: createBottomHairline(theme) }));
