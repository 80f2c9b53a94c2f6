import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSheet } from '../../contexts/SheetContext';
import { createStyleHook } from '../../hooks/useAppTheme';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import { COMMENT_SORTS, type CommentSort } from '../../types/settings';
import { AppText } from '../ui/AppText';
import { ChoiceMenu } from '../ui/ChoiceMenu';
import { PillButton } from '../ui/PillButton';

interface CommentsHeadingProps {
  sort: CommentSort;
  onSortChange: (sort: CommentSort) => void;
}

const SORT_ICONS = {
  confidence: 'star-outline',
  top: 'trophy-outline',
  new: 'clock-outline',
  controversial: 'lightning-bolt-outline',
  old: 'history',
  qa: 'forum-outline',
} as const;

export function CommentsHeading({ sort, onSortChange }: CommentsHeadingProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSheet } = useSheet();
  const getLabel = (value: CommentSort): string => t(`comments.sorts.${value}`);

  function openSortMenu(): void {
    openSheet(
      <ChoiceMenu
        title={t('comments.sort')}
        icons={SORT_ICONS}
        values={COMMENT_SORTS}
        selectedValue={sort}
        getLabel={getLabel}
        onSelect={onSortChange}
      />,
    );
  }

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="name" style={commonStyles.fill}>
        {t('comments.title')}
      </AppText>
      <PillButton
        aria-label={`${t('comments.sort')}, ${getLabel(sort)}`}
        size="small"
        variant="tinted"
        icon="sort-variant"
        label={getLabel(sort)}
        onPress={openSortMenu}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  heading: {
    ...commonStyles.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
}));
