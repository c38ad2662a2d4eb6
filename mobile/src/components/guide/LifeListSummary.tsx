import type { ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { buildLifeList } from '../../guide/lifeList';
import { useStore } from '../../hooks/useStore';
import { guideText } from '../../i18n/guideText';
import { ALL_SPECIES } from '../../species/catalog';
import { AppText } from '../AppText';
import { CircularProgress } from '../CircularProgress';
import { Column, Row } from '../Stack';

export function LifeListSummary(): ReactNode {
  const { recordings } = useStore(useRuntime().recordingRepository);
  const speciesCount = buildLifeList(recordings).size;
  return (
    <Row gap="md" testID="guide.lifeList">
      <CircularProgress size={64} fraction={speciesCount / ALL_SPECIES.length}>
        <AppText aria-hidden variant="stateTitle" maxFontSizeMultiplier={1.2}>
          {speciesCount}
        </AppText>
      </CircularProgress>
      <Column gap="xs" isFlexible>
        <AppText variant="pageTitle" role="heading">
          {guideText.lifeList}
        </AppText>
        <AppText variant="secondary">
          {guideText.formatProgress(speciesCount, ALL_SPECIES.length)}
        </AppText>
      </Column>
    </Row>
  );
}
