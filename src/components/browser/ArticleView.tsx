import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { createBottomHairline } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import type { Article } from '../../types/article';
import { getDomain } from '../../utils/url';
import { DomainLabel } from '../posts/DomainLabel';
import { AppText } from '../ui/AppText';
import { BottomInset } from '../ui/BottomInset';

export function ArticleView({ article }: { article: Article }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FlashList
      data={article.paragraphs}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) =>
        article.headingIndexes.includes(index) ? (
          <AppText role="heading" variant="heading" style={styles.heading}>
            {item}
          </AppText>
        ) : (
          <AppText selectable variant="longText" style={styles.paragraph}>
            {item}
          </AppText>
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <DomainLabel domain={getDomain(article.url)} />
          {article.title !== null && (
            <AppText role="heading" variant="articleTitle">
              {article.title}
            </AppText>
          )}
          <AppText variant="metadata" color="secondaryText">
            {t('reader.readingTime', { minutes: article.readingMinutes })}
          </AppText>
        </View>
      }
      ListFooterComponent={<BottomInset extraHeight={spacing.section} />}
    />
  );
}

const useStyles = createStyleHook((theme) => ({
  content: { paddingHorizontal: spacing.xl },
  header: {
    ...createBottomHairline(theme),
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
  },
  heading: { paddingTop: spacing.xxl },
  paragraph: { paddingTop: spacing.lg },
}));
