import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { useSetting } from '../../hooks/useSetting';
import { radius } from '../../styles/tokens';
import { TEXT_SIZES } from '../../types/settings';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

export function TextSizeStepper(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [textSize, setTextSize] = useSetting('textSize');
  const smallerSize = TEXT_SIZES[TEXT_SIZES.indexOf(textSize) - 1];
  const largerSize = TEXT_SIZES[TEXT_SIZES.indexOf(textSize) + 1];

  return (
    <ListRow
      accessible={false}
      icon="format-size"
      label={t('display.textSize')}
      description={t(`display.textSizes.${textSize}`)}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            color="accent"
            label={t('display.smaller')}
            disabled={!smallerSize}
            onPress={() => setTextSize(smallerSize ?? textSize)}
          />
          <IconButton
            icon="plus"
            color="accent"
            label={t('display.larger')}
            disabled={!largerSize}
            onPress={() => setTextSize(largerSize ?? textSize)}
          />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stepper: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.pressed },
}));
