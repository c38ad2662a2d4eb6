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
  return <Image aria-hidden source={SPECIES_ICONS[speciesId]} style={[styles.icon, dimensions]} />;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    icon: { borderRadius: radii.default, backgroundColor: colors.iconTile },
    unidentified: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.default,
      backgroundColor: colors.tonal,
    },
  }),
);
