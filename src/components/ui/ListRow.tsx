import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../styles/commonStyles';
import type { ColorName } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import type { Action, IconName } from '../../types/action';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  labelColor?: ColorName;
  description?: string;
  icon?: IconName;
  /** An avatar in place of the icon. The label is then a name, in bold. */
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  trailing?: ReactNode;
  /** A trailing button, for a row that is not a control itself. */
  action?: Action;
}

/** A row of a list, card or sheet. It is a control when it has `onPress`. */
export function ListRow({
  label,
  labelColor,
  description,
  icon,
  leading,
  value,
  trailing,
  action,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} /> : leading}
      <View style={commonStyles.fill}>
        <View style={styles.labelLine}>
          <AppText variant={leading ? 'name' : 'body'} color={labelColor} style={styles.text}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText color="secondaryText" style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {description ? (
          <AppText variant="metadata" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!touchableProps.onPress) {
    // A row with a button must not be one element, or a screen reader could not reach the button.
    return (
      <View
        accessible={touchableProps.accessible ?? !action}
        role="listitem"
        style={[styles.row, action && styles.rowWithAction, style]}
      >
        {content}
        {action && <IconButton {...action} iconSize={22} color="secondaryText" />}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      accessibilityHint={description}
      {...touchableProps}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

/** A row that opens another screen or a sheet. */
export function NavigationRow(props: ListRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      trailing={
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  rowWithAction: { paddingVertical: spacing.sm, paddingRight: spacing.xs },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
