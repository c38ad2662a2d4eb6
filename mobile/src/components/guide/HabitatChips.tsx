import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { createThemedStyles } from '../../hooks/useTheme';
import { speciesText } from '../../i18n/speciesText';
import { radii, spacing } from '../../theme';
import { HABITAT_GROUPS, type HabitatGroup } from '../../types/species';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

type HabitatChipsProps = {
  selectedHabitat: HabitatGroup | null;
  /** Receives null when the selected chip is pressed again. */
  onSelect: (habitat: HabitatGroup | null) => void;
};

export function HabitatChips({ selectedHabitat, onSelect }: HabitatChipsProps): ReactNode {
  const styles = useStyles();
  return (
    <Row canWrap>
      {HABITAT_GROUPS.map((habitat) => {
        const isSelected = habitat === selectedHabitat;
        return (
          <Touchable
            key={habitat}
            role="checkbox"
            aria-checked={isSelected}
            style={[styles.chip, isSelected && styles.selected]}
            onPress={() => onSelect(isSelected ? null : habitat)}
          >
            <AppText variant="label" color={isSelected ? 'onPrimary' : 'body'}>
              {speciesText.habitats[habitat]}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    chip: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.inputBorder,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
