import { isPast } from 'date-fns/isPast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { commonStyles, createBorder } from '../../styles/commonStyles';
import { radius, spacing } from '../../styles/tokens';
import type { Poll } from '../../types/post';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function PollResults({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxVoteCount = Math.max(1, ...poll.options.map(({ voteCount }) => voteCount ?? 0));

  return (
    <View style={styles.poll}>
      {poll.options.map(({ text, voteCount }, index) => {
        const percentage = Math.round((100 * (voteCount ?? 0)) / Math.max(1, poll.totalVoteCount));
        const isLeading = voteCount === maxVoteCount;
        return (
          <View key={index} accessible style={styles.option}>
            <View style={commonStyles.row}>
              <AppText variant={isLeading ? 'control' : 'body'} style={commonStyles.fill}>
                {voteCount === null ? `•  ${text}` : text}
              </AppText>
              {voteCount !== null && (
                <AppText variant={isLeading ? 'metadataName' : 'metadata'}>
                  {t('number.percentage', { value: percentage })}
                </AppText>
              )}
            </View>
            {voteCount !== null && (
              <View style={styles.track}>
                <View
                  style={[styles.bar, isLeading && styles.leadingBar, { width: `${percentage}%` }]}
                />
              </View>
            )}
          </View>
        );
      })}
      <View style={commonStyles.tightRow}>
        <Icon name="poll" size={16} />
        <AppText variant="metadata" color="secondaryText" style={commonStyles.fill}>
          {t(isPast(poll.endsAt) ? 'post.pollClosed' : 'post.pollOpen', {
            count: poll.totalVoteCount,
          })}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  poll: { ...createBorder(theme, radius.md), gap: 10, padding: spacing.md },
  option: { gap: spacing.xs },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: theme.colors.surface },
  bar: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.pill,
    backgroundColor: theme.colors.outline,
  },
  leadingBar: { backgroundColor: theme.colors.secondaryText },
}));
