import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { createBorder, createBottomHairline } from '../../styles/commonStyles';
import { radius, spacing } from '../../styles/tokens';
import { SectionLabel } from './SectionLabel';

/** A bordered card with a hairline between its children. */
export function SectionCard({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionLabel title={title} style={styles.label} />}
      <View style={styles.card}>
        {Children.map(rows, (row, index) => (
          <View style={index < rows.length - 1 && styles.separator}>{row}</View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  section: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs, paddingTop: 0, paddingBottom: 0 },
  card: { ...createBorder(theme, radius.md), backgroundColor: theme.colors.card },
  separator: createBottomHairline(theme),
}));
