import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectGroups } from '../../store/groups';
import { spacing } from '../../styles/tokens';
import { PillButton } from '../ui/PillButton';
import { SectionLabel } from '../ui/SectionLabel';

export function GroupChips(): ReactNode {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  const groups = useAppSelector(selectGroups);
  return (
    <>
      <SectionLabel title={t('groups.title')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <PillButton
          size="small"
          variant="tinted"
          icon="plus"
          label={t('groups.new')}
          onPress={() => pushScreen('Group', {})}
        />
        {groups.map(({ id, name }) => (
          <PillButton
            key={id}
            size="small"
            variant="outlined"
            icon="folder-outline"
            label={name}
            aria-label={t('groups.editNamed', { name })}
            onPress={() => pushScreen('Group', { groupId: id })}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm, paddingHorizontal: spacing.lg } });
