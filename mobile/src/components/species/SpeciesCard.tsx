import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useLayout';
import { createThemedStyles } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Badge, type BadgeProps } from '../Badge';
import { Touchable, type TouchableProps } from '../Touchable';
import { SpeciesIcon } from './SpeciesIcon';

type SpeciesCardProps = TouchableProps & {
  speciesId: string | undefined;
  title: string;
  badge?: BadgeProps;
  /** Shares the last line with the badge. */
  status?: ReactNode;
  isEmphasised?: boolean;
  /** Content with controls of its own, below the pressable part. */
  footer?: ReactNode;
};

/** The list card for a match, a recording, a contribution or a bird in the guide. */
export function SpeciesCard(props: SpeciesCardProps): ReactNode {
  const { speciesId, title, badge, status, isEmphasised, footer, children, ...touchableProps } =
    props;
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isLarge = isEmphasised && !isNarrow;
  const content = (
    <>
      <SpeciesIcon speciesId={speciesId} size={isLarge ? 96 : 56} />
      <View style={styles.text}>
        <AppText variant={isLarge ? 'stateTitle' : 'rowTitle'}>{title}</AppText>
        {children}
        {(status ?? badge) && (
          <View style={styles.statusLine}>
            {status}
            {badge && <Badge {...badge} />}
          </View>
        )}
      </View>
    </>
  );
  return (
    <View style={[styles.card, isEmphasised && styles.emphasised]}>
      {touchableProps.onPress ? (
        <Touchable style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible testID={touchableProps.testID} style={styles.content}>
          {content}
        </View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      borderRadius: radii.row,
      borderWidth: 1,
      borderColor: colors.rowBorder,
      backgroundColor: colors.row,
    },
    emphasised: { borderWidth: 2, borderColor: colors.emphasisBorder },
    content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
    text: { flex: 1, gap: 2 },
    statusLine: {
      alignItems: 'center',
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
    },
    footer: { marginHorizontal: spacing.md, borderTopWidth: 1, borderTopColor: colors.rowBorder },
  }),
);
