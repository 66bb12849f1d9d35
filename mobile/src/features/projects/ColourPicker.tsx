import { PROJECT_COLOURS } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme';

const SWATCH_SIZE = 36;

type ColourPickerProps = { value: string; onChange: (colour: string) => void };

export function ColourPicker({ value, onChange }: ColourPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={t('projects.colour')} style={styles.grid}>
      {PROJECT_COLOURS.map((colour) => (
        <Touchable
          key={colour}
          role="radio"
          aria-label={t(`projects.colours.${colour}`)}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: colour }]}>
            {colour === value && <Icon name="check" style={styles.checkmark} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  cell: {
    width: '20%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  // Project colours are light in both themes.
  checkmark: { color: COLORS.light.text },
});
