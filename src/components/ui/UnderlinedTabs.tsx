import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { createStyleHook } from '../../hooks/useAppTheme';
import { commonStyles, createBottomHairline } from '../../styles/commonStyles';
import { ANIMATION_DURATION_MS, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '../../styles/tokens';
import type { Choice } from '../../types/action';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function UnderlinedTabs<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: Choice<Value>): ReactNode {
  const styles = useStyles();
  const [tabWidth, setTabWidth] = useState(0);
  const selectedIndex = values.indexOf(selectedValue);
  const animatedIndex = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: ANIMATION_DURATION_MS }),
  );
  const underlineStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: animatedIndex.get() * tabWidth }],
  }));

  return (
    <View
      role="tablist"
      style={styles.tabs}
      onLayout={({ nativeEvent }) => setTabWidth(nativeEvent.layout.width / values.length)}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.tab}
          >
            <AppText
              variant={isSelected ? 'name' : 'control'}
              color={isSelected ? 'text' : 'secondaryText'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
      <Animated.View style={[styles.underline, { width: tabWidth }, underlineStyle]} />
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  tabs: { flexDirection: 'row', ...createBottomHairline(theme) },
  tab: { ...commonStyles.centred, flex: 1, minHeight: MIN_TOUCH_SIZE },
  underline: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 2,
    backgroundColor: theme.colors.accent,
  },
}));
