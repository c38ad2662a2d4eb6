import type { ReactNode } from 'react';

import { formatDateTime, formatPosition } from '../../i18n/format';
import { recordingText } from '../../i18n/recordingText';
import { getPosition } from '../../recordings/recordingSummary';
import type { Recording } from '../../types/recording';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Column, Row } from '../Stack';
import { SOURCE_ICONS } from './RecordingCard';

export function RecordingMetadata({ recording }: { recording: Recording }): ReactNode {
  const { createdAt, source } = recording;
  const position = getPosition(recording);
  return (
    <Column>
      <AppText variant="pageTitle" role="heading">
        {formatDateTime(createdAt)}
      </AppText>
      <Row canWrap>
        <Badge icon={SOURCE_ICONS[source]} label={recordingText.sources[source]} />
        {position && <Badge icon="map-marker-outline" label={formatPosition(position)} />}
      </Row>
    </Column>
  );
}
