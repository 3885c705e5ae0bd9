import { useMemo, useState } from 'react';

import type { Coordinates } from '../../lib/geo/coordinates';
import { fitCamera, isInViewport, type Camera, type Size } from '../../lib/map/camera';
import { FIT_MARGIN } from '../../lib/map/markerLayout';
import type { RouteLine } from '../../lib/map/routeLines';

const MIN_FIT_SIZE = 80;

interface MapCamera {
  /** The camera that the map should move to. */
  requested: Camera;
  /** The map's present zoom, centred on the route, so that panning does not move markers. */
  forLayout: Camera;
  reportChange(camera: Camera): void;
  fitRoute(): void;
  /** Centres `position` if it is out of view. */
  revealPosition(position: Coordinates): void;
}

/** Fits `lines` into `visibleSize`, and fits again whenever their bounds change. */
export function useMapCamera(lines: RouteLine[], visibleSize: Size): MapCamera {
  const width = Math.max(MIN_FIT_SIZE, visibleSize.width - 2 * FIT_MARGIN);
  const height = Math.max(MIN_FIT_SIZE, visibleSize.height - 2 * FIT_MARGIN);
  const fitted = useMemo(
    () =>
      fitCamera(
        lines.flatMap((line) => line.positions),
        { width, height },
      ),
    [lines, width, height],
  );

  const fitKey = JSON.stringify(fitted);
  const [state, setState] = useState({ fitKey, requested: fitted, actual: fitted });
  const requestCamera = (camera: Camera): void =>
    setState({ fitKey, requested: { ...camera }, actual: camera });
  if (state.fitKey !== fitKey) requestCamera(fitted);

  const { requested, actual } = state;
  return {
    requested,
    forLayout: { center: fitted.center, zoom: actual.zoom },
    reportChange: (camera) => setState((previous) => ({ ...previous, actual: camera })),
    fitRoute: () => requestCamera(fitted),
    revealPosition({ lat, lon }) {
      if (!isInViewport({ lat, lon }, actual, { width, height }))
        requestCamera({ center: { lat, lon }, zoom: actual.zoom });
    },
  };
}
