import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { createStyleHook } from '../../hooks/useAppTheme';
import { createBottomHairline } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';

interface SheetTitleProps {
  title: string;
  /** The post or comment that the sheet acts on. */
  context?: string;
}

/** The time that the sheet needs to slide into view. */
const FOCUS_DELAY_MS = 350;

/** Takes the screen reader's focus when its sheet opens. */
export function SheetTitle({ title, context }: SheetTitleProps): ReactNode {
  const styles = useStyles();
  const { screenReader } = useServices();
  const titleRef = useRef<View>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (titleRef.current) screenReader.moveFocus(titleRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [screenReader]);

  return (
    <View ref={titleRef} accessible role="heading" style={styles.title}>
      <AppText variant="heading">{title}</AppText>
      {context ? (
        <AppText variant="metadata" color="secondaryText" numberOfLines={2}>
          {context}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  title: {
    ...createBottomHairline(theme),
    gap: 2,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
