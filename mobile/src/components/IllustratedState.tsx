import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './illustrations/Illustration';

const MAX_ILLUSTRATION_WIDTH = 280;

type IllustratedStateProps = {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
  testID?: string;
  children?: ReactNode;
};

export function IllustratedState(props: IllustratedStateProps): ReactNode {
  const { illustration, title, message, action, testID, children } = props;
  const { height } = useWindowDimensions();
  return (
    <View testID={testID} style={styles.state}>
      <Illustration name={illustration} width={Math.min(MAX_ILLUSTRATION_WIDTH, height / 4)} />
      <AppText variant="stateTitle" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  message: { width: '100%', maxWidth: 420 },
  action: { marginTop: spacing.sm, minWidth: 180 },
});
