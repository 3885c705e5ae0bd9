import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Column, Row } from './layout';

/** A grey shape that holds the position of content while it loads. */
export function Skeleton({
  width = '100%',
  height = 12,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactElement {
  const borderRadius = width === height ? RADIUS.full : RADIUS.badge;
  return <View style={{ width, height, borderRadius, backgroundColor: useTheme().fill }} />;
}

export function SkeletonRow(): ReactElement {
  return (
    <Row gap="md" style={{ height: 59 }}>
      <Skeleton width={36} height={36} />
      <Column fills gap="sm">
        <Skeleton width="55%" />
        <Skeleton width="80%" height={10} />
      </Column>
    </Row>
  );
}
