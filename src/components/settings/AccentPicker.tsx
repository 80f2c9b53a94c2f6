import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useSetting } from '../../hooks/useSetting';
import { commonStyles } from '../../styles/commonStyles';
import { accentColors } from '../../styles/palette';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import { ACCENT_NAMES } from '../../types/settings';
import { splitIntoChunks } from '../../utils/array';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

/** A narrow screen wraps the swatches into two equal rows. */
const SWATCH_GROUPS = splitIntoChunks(ACCENT_NAMES, ACCENT_NAMES.length / 2);

export function AccentPicker(): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useAppTheme();
  const [accent, setAccent] = useSetting('accent');
  return (
    <>
      <ListRow
        icon="palette-outline"
        label={t('settings.accent')}
        value={t(`settings.accents.${accent}`)}
      />
      <View role="radiogroup" style={styles.swatches}>
        {SWATCH_GROUPS.map((names, groupIndex) => (
          <View key={groupIndex} style={styles.group}>
            {names.map((name) => (
              <Touchable
                key={name}
                role="radio"
                aria-checked={name === accent}
                aria-label={t(`settings.accents.${name}`)}
                feedback="fade"
                onPress={() => setAccent(name)}
                style={styles.target}
              >
                <View style={[styles.disc, { backgroundColor: accentColors[name][scheme] }]}>
                  {name === accent && <Icon name="check-bold" size={16} color="onAccent" />}
                </View>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: 2,
  },
  group: { flexDirection: 'row', flexGrow: 1, justifyContent: 'space-around' },
  target: { ...commonStyles.centred, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  disc: { ...commonStyles.centred, width: 28, height: 28, borderRadius: radius.pill },
});
