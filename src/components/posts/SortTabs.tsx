import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { createBottomHairline } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import { FEED_SORTS, TOP_RANGES, type FeedSort, type TopRange } from '../../types/settings';
import { PillButton } from '../ui/PillButton';
import { UnderlinedTabs } from '../ui/UnderlinedTabs';

interface SortTabsProps {
  sort: FeedSort;
  topRange: TopRange;
  onSortChange: (sort: FeedSort) => void;
  onTopRangeChange: (topRange: TopRange) => void;
}

export function SortTabs({
  sort,
  topRange,
  onSortChange,
  onTopRangeChange,
}: SortTabsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <UnderlinedTabs
        values={FEED_SORTS}
        selectedValue={sort}
        getLabel={(value) => t(`feed.sorts.${value}`)}
        onSelect={onSortChange}
      />
      {sort === 'top' && (
        <View role="radiogroup" style={styles.rangeBar}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.ranges}
          >
            {TOP_RANGES.map((range) => (
              <PillButton
                key={range}
                role="radio"
                aria-checked={range === topRange}
                size="small"
                variant={range === topRange ? 'filled' : 'outlined'}
                label={t(`feed.ranges.${range}`)}
                onPress={() => onTopRangeChange(range)}
              />
            ))}
          </ScrollView>
        </View>
      )}
    </>
  );
}

const useStyles = createStyleHook((theme) => ({
  rangeBar: createBottomHairline(theme),
  ranges: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
