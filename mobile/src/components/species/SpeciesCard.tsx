import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  isEmphasised?: boolean;
  /** Content with controls of its own, below the pressable part. */
  footer?: ReactNode;
};

/** The list card for a match, a recording, a contribution or a bird in the guide. */
export function SpeciesCard(props: SpeciesCardProps): ReactNode {
  const { speciesId, title, badge, isEmphasised, footer, children, ...touchableProps } = props;
  const styles = useStyles();
  const content = (
    <>
      <SpeciesIcon speciesId={speciesId} size={isEmphasised ? 88 : 56} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant={isEmphasised ? 'stateTitle' : 'rowTitle'}>{title}</AppText>
          {badge && <Badge {...badge} />}
        </View>
        {children}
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
    titleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      rowGap: 2,
    },
    footer: { marginHorizontal: spacing.md, borderTopWidth: 1, borderTopColor: colors.rowBorder },
  }),
);
