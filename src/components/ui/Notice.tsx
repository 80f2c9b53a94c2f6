import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook } from '../../hooks/useAppTheme';
import { commonStyles, createBottomHairline } from '../../styles/commonStyles';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import type { Action, IconName } from '../../types/action';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconName;
  message: string;
  action?: Omit<Action, 'icon'>;
}

/** A full-width banner above content that stays usable. */
export function Notice({ icon, message, action }: NoticeProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={18} />
      <AppText variant="metadata" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable feedback="fade" onPress={action.onPress} style={styles.action}>
          <AppText variant="metadataName" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  notice: {
    ...commonStyles.row,
    ...createBottomHairline(theme),
    paddingHorizontal: spacing.lg,
    backgroundColor: theme.colors.surface,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '45%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
