import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { commonStyles } from '../../styles/commonStyles';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import type { Choice } from '../../types/action';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> extends Choice<Value> {
  label: string;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          feedback="fade"
          onPress={() => onSelect(value)}
          style={styles.target}
        >
          {/* Android loses the radius of a flattened view when it gains a background. */}
          <View
            collapsable={false}
            style={[styles.segment, value === selectedValue && styles.selectedSegment]}
          >
            <AppText
              variant="smallControl"
              color={value === selectedValue ? 'onAccent' : 'secondaryText'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {getLabel(value)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.pressed },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
  segment: {
    ...commonStyles.centred,
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  selectedSegment: { backgroundColor: colors.accent },
}));
