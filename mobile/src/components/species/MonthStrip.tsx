import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../hooks/useTheme';
import { formatMonth, formatMonthRanges } from '../../i18n/format';
import { speciesText } from '../../i18n/speciesText';
import { spacing } from '../../theme';
import { AppText } from '../AppText';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export function MonthStrip({ monthsPresent }: { monthsPresent: number[] }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View aria-hidden style={styles.strip}>
        {MONTHS.map((month) => {
          const isPresent = monthsPresent.includes(month);
          return (
            <View key={month} style={[styles.month, isPresent && styles.present]}>
              <AppText variant="badge" color={isPresent ? 'onPrimary' : 'secondary'}>
                {formatMonth(month)[0]}
              </AppText>
            </View>
          );
        })}
      </View>
      <AppText variant="secondary">
        {monthsPresent.length === MONTHS.length
          ? speciesText.allYear
          : formatMonthRanges(monthsPresent) || speciesText.neverPresent}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', gap: 2 },
    month: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: spacing.sm,
      borderRadius: spacing.xs,
      backgroundColor: colors.card,
    },
    present: { backgroundColor: colors.primary },
  }),
);
