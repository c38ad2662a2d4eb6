import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

type InfoRowProps = { title: string; detail?: string; testID?: string; children?: ReactNode };

export function InfoRow({ title, detail, testID, children }: InfoRowProps): ReactNode {
  return (
    <Row gap="md" testID={testID}>
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
      </View>
      {children}
    </Row>
  );
}

type LinkRowProps = InfoRowProps & { onPress: () => void };

export function LinkRow({ testID, onPress, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <Touchable testID={testID} style={styles.link} onPress={onPress}>
      <InfoRow {...rowProps}>
        <Icon name="chevron-right" color="primary" />
      </InfoRow>
    </Touchable>
  );
}

type SwitchRowProps = InfoRowProps & { isOn: boolean; onChange: (isOn: boolean) => void };

export function SwitchRow({ testID, isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <InfoRow {...rowProps}>
      <Switch
        testID={testID}
        aria-label={rowProps.title}
        value={isOn}
        trackColor={{ false: colors.cardBorder, true: colors.primary }}
        ios_backgroundColor={colors.cardBorder}
        thumbColor={colors.switchThumb}
        onValueChange={onChange}
      />
    </InfoRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  link: { justifyContent: 'center' },
});
