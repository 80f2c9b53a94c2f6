import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import type { IconName } from '../../types/action';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { PillButton, type PillButtonProps } from './PillButton';

/** `inline` is for a message that shares its screen or sheet with other content. */
export type MessagePlacement = 'screen' | 'inline';

interface StatusMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The first button is filled and the others are outlined. */
  buttons?: PillButtonProps[];
  placement?: MessagePlacement;
}

/** The empty or error state of a screen, list or sheet. */
export function StatusMessage({
  icon,
  title,
  message,
  buttons = [],
  placement = 'screen',
}: StatusMessageProps): ReactNode {
  return (
    <View style={[styles.container, placement === 'screen' && styles.screen]}>
      <IconDisc icon={icon} size={64} />
      <View style={styles.text} aria-live="polite">
        <AppText role="heading" variant="heading" style={commonStyles.centredText}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondaryText" style={commonStyles.centredText}>
            {message}
          </AppText>
        )}
      </View>
      {buttons.length > 0 && (
        <View style={styles.buttons}>
          {buttons.map((button, index) => (
            <PillButton
              key={button.label}
              variant={index === 0 ? 'filled' : 'outlined'}
              {...button}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, padding: spacing.xxl },
  screen: { paddingTop: 96 },
  text: { gap: spacing.sm, maxWidth: 340 },
  buttons: {
    ...commonStyles.wrappingRow,
    justifyContent: 'center',
    maxWidth: '100%',
    marginTop: spacing.xs,
  },
});
