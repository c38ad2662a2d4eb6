import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { contributionText } from '../../i18n/contributionText';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';

type ArchiveConsentCheckboxProps = { isChecked: boolean; onChange: (isChecked: boolean) => void };

export function ArchiveConsentCheckbox(props: ArchiveConsentCheckboxProps): ReactNode {
  const { isChecked, onChange } = props;
  return (
    <Touchable
      testID="consent.archive"
      role="checkbox"
      aria-checked={isChecked}
      style={styles.checkbox}
      onPress={() => onChange(!isChecked)}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color="primary"
      />
      <Column gap="xs" isFlexible>
        <AppText variant="rowTitle">{contributionText.archiveConsent}</AppText>
        <AppText variant="secondary">{contributionText.archiveConsentMessage}</AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
});
