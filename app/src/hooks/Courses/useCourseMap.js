import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { MAP_ZOOM, WHOLE_WORLD } from '../../constants/map.constants';
import { boundsAround, boundsOfMarkers, withoutOverlaps } from '../../helpers/Courses/mapView.helper';
import { COURSE_KEYS, fetchMarkers } from '../../services/Courses/courses.api';

const isSamePlace = (a, b) => Object.keys(a).every((side) => a[side] === b[side]);

function useMarkers(view, filters, options) {
  const asked = { ...view, ...filters };
  return useQuery({
    queryKey: COURSE_KEYS.markers(asked),
    queryFn: () => fetchMarkers(asked),
    meta: { persist: false },
    ...options,
  });
}

/**
 * The markers in view, and the `frame` that the map should move to: the search's matches, the golfer's surroundings, or
 * a cluster that was pressed. `chosen` is a pressed course, or a cluster that zooming can part no further.
 */
export default function useCourseMap(filters, position) {
  const [view, setView] = useState(null);
  const [pressed, setPressed] = useState(null);
  const inView = useMarkers(view, filters, { enabled: Boolean(view), placeholderData: keepPreviousData });
  const everywhere = useMarkers({ ...WHOLE_WORLD, zoom: 0 }, filters, { placeholderData: keepPreviousData });

  const markers = useMemo(() => withoutOverlaps(inView.data?.items ?? [], view?.zoom), [inView.data, view]);
  const nearby = !filters.q && !filters.country && position;
  const matches = everywhere.data?.items;
  const home = useMemo(() => (nearby ? boundsAround(nearby) : boundsOfMarkers(matches ?? [])), [nearby, matches]);
  // A press belongs to the search that it was made in.
  const { frame: pressedFrame, chosen = null, turn } = pressed?.home === home ? pressed : {};
  const centred = useMemo(() => turn && position && { ...boundsAround(position), turn }, [turn, position]);
  const frame = centred ?? pressedFrame ?? home;
  // A new `turn` moves a map that has been dragged back to the same frame.
  const centre = () => setPressed({ home, frame, turn: (frame.turn ?? 0) + 1 });

  function press(marker) {
    // Courses that stayed together when the map last closed in on them are listed instead.
    const canPart = marker?.count > 1 && Math.round(view.zoom) < MAP_ZOOM.closest && !isSamePlace(marker.bounds, frame);
    setPressed(canPart ? { home, frame: marker.bounds } : { home, frame, chosen: marker });
  }

  return { everywhere, inView, markers, frame, chosen, press, centre, setView };
}
