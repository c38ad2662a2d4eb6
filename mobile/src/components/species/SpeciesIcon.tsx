import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { SPECIES_ICONS } from '../../../assets/species/speciesIcons';
import { createThemedStyles } from '../../hooks/useTheme';
import { radii } from '../../theme';
import { Icon } from '../Icon';

type SpeciesIconProps = { speciesId: string | undefined; size?: number };

export function SpeciesIcon({ speciesId, size = 56 }: SpeciesIconProps): ReactNode {
  const styles = useStyles();
  const dimensions = { width: size, height: size };
  if (speciesId === undefined) {
    return (
      <View style={[styles.unidentified, dimensions]}>
        <Icon name="waveform" size={size / 2} color="secondary" />
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.tile, dimensions]}>
      <Image source={SPECIES_ICONS[speciesId]} style={styles.image} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    image: { width: '100%', height: '100%' },
    tile: { padding: 2, borderRadius: radii.default, backgroundColor: colors.iconTile },
    unidentified: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.default,
      backgroundColor: colors.tonal,
    },
  }),
);
