import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyleHook } from '../../hooks/useAppTheme';
import { commonStyles, createBottomHairline } from '../../styles/commonStyles';
import { MAX_BAR_FONT_SCALE, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function HeaderBar({
  children,
  hasSeparator = true,
}: PropsWithChildren<{ hasSeparator?: boolean }>): ReactNode {
  const styles = useStyles();
  return <View style={[styles.bar, hasSeparator && styles.separator]}>{children}</View>;
}

export function HeaderTitle({
  title,
  variant = 'screenTitle',
}: {
  title: string;
  variant?: 'screenTitle' | 'heading';
}): ReactNode {
  return (
    <AppText
      role="heading"
      variant={variant}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={commonStyles.shrink}
    >
      {title}
    </AppText>
  );
}

export function TabHeader({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  return (
    <HeaderBar>
      <View style={styles.tabTitle}>
        <HeaderTitle title={title} />
      </View>
    </HeaderBar>
  );
}

/** The header of a stacked screen. `children` are its trailing buttons. */
export function StackHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { goBack } = useAppNavigation();
  return (
    <HeaderBar>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
      <View style={styles.stackTitle}>
        <HeaderTitle title={title} variant="heading" />
      </View>
      {children}
    </HeaderBar>
  );
}

const useStyles = createStyleHook((theme) => ({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: spacing.xs },
  separator: createBottomHairline(theme),
  tabTitle: { flex: 1, paddingHorizontal: spacing.md },
  stackTitle: { flex: 1, paddingHorizontal: spacing.sm },
}));
