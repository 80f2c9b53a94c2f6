import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FooterBar } from '../components/ui/FooterBar';
import { StackHeader } from '../components/ui/HeaderBar';
import { PillButton } from '../components/ui/PillButton';
import { Screen } from '../components/ui/Screen';
import { ScrollColumn } from '../components/ui/ScrollColumn';
import { SectionCard } from '../components/ui/SectionCard';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { StatusMessage } from '../components/ui/StatusMessage';
import { SwitchRow } from '../components/ui/SwitchRow';
import { TextSkeleton } from '../components/ui/TextSkeleton';
import { useAppSelector } from '../hooks/storeHooks';
import { createStyleHook, useAppTheme } from '../hooks/useAppTheme';
import { useCommentCard, type CardOptions } from '../hooks/useCommentCard';
import { useCommentImage } from '../hooks/useCommentImage';
import { useSystemActions } from '../hooks/useSystemActions';
import type { ScreenProps } from '../navigation/routes';
import { hasSpoiler } from '../services/commentImage/getCardText';
import { isCommentMuted } from '../services/comments/commentTree';
import { selectMutedAuthors } from '../store/mutes';
import { createBorder } from '../styles/commonStyles';
import { radius } from '../styles/tokens';

const SCHEMES = ['light', 'dark'] as const;
const PNG_FILE = { fileName: 'comment.png', mimeType: 'image/png', encoding: 'base64' } as const;

export function ShareCommentScreen({ route: { params } }: ScreenProps<'ShareComment'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useAppTheme();
  const { shareFile } = useSystemActions();
  const mutedAuthors = useAppSelector(selectMutedAuthors);
  const [options, setOptions] = useState<CardOptions>({
    scheme,
    includeParent: false,
    hideUsernames: false,
    revealSpoilers: false,
  });
  const changeOptions = (changes: Partial<CardOptions>): void =>
    setOptions({ ...options, ...changes });

  const parent =
    params.parent && !isCommentMuted(params.parent, mutedAuthors) ? params.parent : null;
  const card = useCommentCard(params.post, params.comment, parent, options);
  const { image, isCurrent, hasFailed, retryRender } = useCommentImage(card);
  const displayedComments =
    parent && options.includeParent ? [parent, params.comment] : [params.comment];

  return (
    <Screen>
      <StackHeader title={t('shareImage.title')} />
      <ScrollColumn>
        <View style={styles.preview}>
          {image && (
            <View accessible role="img" aria-label={t('shareImage.preview', { ...card.comment })}>
              <Image
                source={{ uri: `data:image/png;base64,${image.base64}` }}
                cachePolicy="none"
                style={{ aspectRatio: image.width / image.height }}
              />
            </View>
          )}
          {!image && !hasFailed && <TextSkeleton paragraphCount={2} />}
          {hasFailed && (
            <StatusMessage
              icon="image-broken-variant"
              title={t('shareImage.failed')}
              buttons={[{ label: t('common.retry'), onPress: retryRender }]}
              placement="inline"
            />
          )}
        </View>
        <SegmentedControl
          label={t('settings.theme')}
          values={SCHEMES}
          selectedValue={options.scheme}
          getLabel={(value) => t(`settings.themes.${value}`)}
          onSelect={(value) => changeOptions({ scheme: value })}
        />
        <SectionCard>
          {parent && (
            <SwitchRow
              icon="arrow-up-left"
              label={t('shareImage.includeParent')}
              isOn={options.includeParent}
              onChange={(includeParent) => changeOptions({ includeParent })}
            />
          )}
          <SwitchRow
            icon="incognito"
            label={t('shareImage.hideUsernames')}
            isOn={options.hideUsernames}
            onChange={(hideUsernames) => changeOptions({ hideUsernames })}
          />
          {displayedComments.some(hasSpoiler) && (
            <SwitchRow
              icon="eye-outline"
              label={t('shareImage.showSpoilers')}
              isOn={options.revealSpoilers}
              onChange={(revealSpoilers) => changeOptions({ revealSpoilers })}
            />
          )}
        </SectionCard>
      </ScrollColumn>
      <FooterBar>
        <PillButton
          icon="export-variant"
          label={t('common.share')}
          disabled={!image || !isCurrent}
          onPress={() => image && shareFile({ ...PNG_FILE, content: image.base64 })}
        />
      </FooterBar>
    </Screen>
  );
}

const useStyles = createStyleHook((theme) => ({
  preview: { ...createBorder(theme, radius.lg), alignSelf: 'center', width: '100%', maxWidth: 420 },
}));
