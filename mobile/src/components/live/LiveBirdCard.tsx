import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../context/RuntimeContext';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatTime, joinLabels } from '../../i18n/format';
import { liveText } from '../../i18n/liveText';
import { resultsText } from '../../i18n/resultsText';
import type { ClipStatus, LiveBird, LiveBirdList } from '../../live/liveBirdList';
import { logError } from '../../logging/logError';
import { getSpecies } from '../../species/catalog';
import { radii, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { SpeciesCard } from '../species/SpeciesCard';
import { Row } from '../Stack';

const STATUS_STYLES: Record<ClipStatus, { icon: IconName; color: ColorName }> = {
  unsaved: { icon: 'tray-arrow-down', color: 'primary' },
  saved: { icon: 'check-bold', color: 'success' },
  saveFailed: { icon: 'alert-circle-outline', color: 'error' },
  writeFailed: { icon: 'alert-circle-outline', color: 'error' },
};

type LiveBirdCardProps = { bird: LiveBird; birdList: LiveBirdList };

/** Memoised, because the list changes with every window. */
export const LiveBirdCard = memo(function LiveBirdCard(props: LiveBirdCardProps): ReactNode {
  const { bird, birdList } = props;
  const { speciesId, confidence, isUnusual, isSinging, lastHeardAt, clipStatus, recordingId } =
    bird;
  const { haptics } = useRuntime();
  const navigation = useNavigation();
  const styles = useStyles();
  const { commonName } = getSpecies(speciesId);
  const { icon, color } = STATUS_STYLES[clipStatus];
  const confidenceLabel = resultsText.confidence[confidence];

  async function saveClip(): Promise<void> {
    if (await birdList.saveClip(speciesId)) {
      haptics.playFeedback('success').catch(logError);
    }
  }

  return (
    <View style={styles.container}>
      <SpeciesCard
        testID={`live.bird.${speciesId}`}
        speciesId={speciesId}
        title={commonName}
        // Independent of the singing, because a screen reader speaks a label that changes.
        aria-label={`${commonName}. ${liveText.clipStatuses[clipStatus]}`}
        accessibilityHint={joinLabels(confidenceLabel, isUnusual ? resultsText.unusual : undefined)}
        onPress={() => void saveClip()}
        footer={
          // A control of its own, so that a double tap on the card does not pause the session.
          recordingId !== undefined && (
            <Button
              testID={`live.open.${speciesId}`}
              variant="text"
              label={liveText.open}
              aria-label={liveText.formatOpen(commonName)}
              onPress={() => navigation.navigate('RecordingDetail', { recordingId })}
            />
          )
        }
      >
        <AppText variant={isSinging ? 'label' : 'secondary'}>
          {joinLabels(confidenceLabel, isSinging ? liveText.singing : formatTime(lastHeardAt))}
        </AppText>
        {isUnusual && <Badge tone="warning" label={resultsText.unusual} />}
        <Row gap="xs">
          <Icon name={icon} size={16} color={color} />
          <AppText variant="label" color={color}>
            {liveText.clipStatuses[clipStatus]}
          </AppText>
        </Row>
      </SpeciesCard>
      {isSinging && <View style={styles.highlight} />}
    </View>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: { flexGrow: 1 },
    // An overlay, so that a highlight does not move the cards below it.
    highlight: {
      position: 'absolute',
      inset: 0,
      borderRadius: radii.row,
      borderWidth: 3,
      borderColor: colors.emphasisBorder,
      pointerEvents: 'none',
    },
  }),
);
