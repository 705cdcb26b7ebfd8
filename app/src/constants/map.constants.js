/** The tiles stop at `drawn` and are stretched beyond it. Past `closest` a coast would be too vague to trust. */
export const MAP_ZOOM = { widest: 2, drawn: 5, closest: 8 };

export const WHOLE_WORLD = { south: -85, west: -180, north: 85, east: 180 };

export const MAP_SEA = '#D3E9F4';

export const GOLFER_MARK = { label: 'You are here', size: 56 };

export const MAP_CREDIT = 'Natural Earth · GeoNames (CC BY)';

export const PLACE_NAME_WIDTH = 104;
