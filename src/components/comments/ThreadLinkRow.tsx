import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { commonStyles } from '../../styles/commonStyles';
import type { Action } from '../../types/action';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ThreadIndent } from './ThreadIndent';

interface ThreadLinkRowProps extends Action {
  depth: number;
  isLoading?: boolean;
}

/** A row that leads to comments which are not loaded. */
export function ThreadLinkRow({
  depth,
  icon,
  label,
  isLoading = false,
  onPress,
}: ThreadLinkRowProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Touchable aria-label={label} aria-busy={isLoading} disabled={isLoading} onPress={onPress}>
      <ThreadIndent depth={depth}>
        <View style={commonStyles.tightRow}>
          <AppText variant="smallControl" color="accent" style={commonStyles.shrink}>
            {label}
          </AppText>
          {isLoading ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <Icon name={icon} size={18} color="accent" />
          )}
        </View>
      </ThreadIndent>
    </Touchable>
  );
}
