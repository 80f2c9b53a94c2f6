import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <AppText variant="metadata" color="danger" style={commonStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
});
