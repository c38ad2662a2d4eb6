import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../hooks/useTheme';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value extends string> = {
  testID: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Turns the segments into filter tiles, with a count below each label. */
  getCount?: (value: Value) => number;
};

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  const { testID, values, labels, selectedValue, onSelect, getCount } = props;
  const styles = useStyles();
  // Segments are of equal width until large text makes one grow, or wrap to a second line.
  const minWidth = `${90 / values.length}%` as const;
  return (
    <View role="tablist" style={styles.segments}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'onPrimary' : 'heading';
        return (
          <Touchable
            key={value}
            testID={`${testID}.${value}`}
            role="tab"
            aria-selected={isSelected}
            style={[
              styles.segment,
              { minWidth },
              getCount && styles.tile,
              isSelected && styles.selected,
            ]}
            onPress={() => onSelect(value)}
          >
            <AppText variant={getCount ? 'label' : 'rowTitle'} color={color}>
              {labels[value]}
            </AppText>
            {getCount && (
              <AppText variant="stateTitle" color={color}>
                {getCount(value)}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    segments: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.sm,
      borderRadius: radii.default,
      backgroundColor: colors.card,
    },
    tile: { borderRadius: radii.tile, borderWidth: 1, borderColor: colors.cardBorder },
    selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  }),
);
