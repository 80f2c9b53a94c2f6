import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook } from '../../hooks/useAppTheme';
import type { ThreadSearch } from '../../hooks/useThreadSearch';
import { commonStyles, createBottomHairline } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import { AppText } from '../ui/AppText';
import { HeaderBar } from '../ui/HeaderBar';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

export function FindBar({ search }: { search: ThreadSearch }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { input, setInput, searchText, matchCount, activeIndex, moveActiveMatch } = search;
  const result =
    matchCount > 0
      ? t('common.position', { position: activeIndex + 1, total: matchCount })
      : t('find.noMatches');
  useAnnouncement(searchText && result);

  return (
    <>
      <HeaderBar hasSeparator={false}>
        <View style={styles.field}>
          <TextField
            autoFocus
            icon="magnify"
            label={t('find.title')}
            value={input ?? ''}
            onChangeText={setInput}
            returnKeyType="search"
          />
        </View>
        <IconButton icon="close" label={t('common.close')} onPress={() => setInput(null)} />
      </HeaderBar>
      <View style={styles.results}>
        <AppText variant="metadata" color="secondaryText" style={commonStyles.fill}>
          {searchText ? result : t('find.hint')}
        </AppText>
        <IconButton
          icon="chevron-up"
          label={t('find.previous')}
          disabled={matchCount === 0}
          onPress={() => moveActiveMatch(-1)}
        />
        <IconButton
          icon="chevron-down"
          label={t('find.next')}
          disabled={matchCount === 0}
          onPress={() => moveActiveMatch(1)}
        />
      </View>
    </>
  );
}

const useStyles = createStyleHook((theme) => ({
  field: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs, paddingTop: spacing.xs },
  results: {
    ...createBottomHairline(theme),
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.xs,
  },
}));
