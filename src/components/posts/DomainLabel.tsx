import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSourceRating } from '../../hooks/useSourceRating';
import { commonStyles } from '../../styles/commonStyles';
import { removeWwwPrefix } from '../../utils/url';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ReliabilityBadge } from './ReliabilityBadge';

/** The domain of a link, with its reliability badge when it has a rating. */
export function DomainLabel({
  domain,
  style,
}: { domain: string } & Pick<ViewProps, 'style'>): ReactNode {
  const sourceRating = useSourceRating({ domain });
  return (
    <View style={[commonStyles.row, style]}>
      <View style={[commonStyles.tightRow, commonStyles.shrink, commonStyles.touchTransparent]}>
        <Icon name="link-variant" size={16} />
        <AppText
          variant="metadata"
          color="secondaryText"
          numberOfLines={1}
          style={commonStyles.shrink}
        >
          {removeWwwPrefix(domain)}
        </AppText>
      </View>
      {sourceRating && <ReliabilityBadge sourceRating={sourceRating} />}
    </View>
  );
}
