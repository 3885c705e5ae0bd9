import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Disc } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { STOP_NODE_SIZE } from '../../components/StopNode';
import { createRange } from '../../lib/collections';
import { areStopsTooClose } from '../../lib/draft/validation';
import { formatDrive } from '../../lib/format/units';
import type { Segment } from '../../lib/schedule/daySchedule';
import { getDriveTotals } from '../../lib/schedule/tripSchedule';
import { useLocale } from '../../stores/hooks';
import { useTheme } from '../../theme/useTheme';
import { useRouteStatus } from '../shared/useRouteStatus';

const RAIL_DOT_COUNT = 9;

function SegmentText({ segment }: { segment: Segment }): ReactElement {
  const locale = useLocale();
  const { label, failureReason } = useRouteStatus(segment);
  if (areStopsTooClose(segment.from, segment.to)) {
    return (
      <FieldError>
        These two stops are the same place. Change one, or add a stop between them.
      </FieldError>
    );
  }
  if (segment.route) return <Caption>{formatDrive(getDriveTotals([segment]), locale)}</Caption>;
  return failureReason === null ? (
    <Caption>{label}</Caption>
  ) : (
    <Caption color="warning">{`${label}. ${failureReason}`}</Caption>
  );
}

/** The dotted rail between two stops, with their driving time once both are picked. */
export function SegmentLine({ segment }: { segment: Segment | undefined }): ReactElement {
  const backgroundColor = useTheme().secondaryText;
  return (
    <Row gap="md" style={styles.line}>
      <View style={styles.rail}>
        {createRange(RAIL_DOT_COUNT).map((index) => (
          <Disc key={index} size={2} style={{ backgroundColor }} />
        ))}
      </View>
      {segment && <SegmentText segment={segment} />}
      <Column fills>
        <Divider />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 22 },
  rail: {
    width: STOP_NODE_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -14,
    opacity: 0.6,
  },
});
