import { projectionAround } from '@golf-community/rules/geometry/projection';

const DRIVE_METRES = 225;
const OUTLINE_POINTS = 20;
const WALK_METRES = 70;

const around = (count, pointAt) => Array.from({ length: count }, (_, step) => pointAt(step / count));

/** Places things by metres along the line of play and to its right. The line turns by `bend` degrees at `corner`. */
function lineOfPlay(corner, bend) {
  const turn = (bend * Math.PI) / 180;
  return (along, right = 0) => {
    const past = Math.max(0, along - corner);
    // Easing the turn keeps a fairway's edges from folding over at the corner.
    const facing = turn * Math.min(1, Math.max(0, (along - corner + 40) / 80));
    return {
      x: past * Math.sin(turn) + right * Math.cos(facing),
      y: along - past + past * Math.cos(turn) - right * Math.sin(facing),
    };
  };
}

function sketch({ metres, par, bend, sand, water, teeSetbacks, seed }) {
  const corner = Math.min(DRIVE_METRES, metres * 0.68);
  const at = lineOfPlay(corner, bend);
  const blob = (along, right, length, width, waves = 0.1, points = OUTLINE_POINTS) =>
    around(points, (part) => {
      const angle = part * 2 * Math.PI;
      const swell = 1 + waves * Math.sin(3 * angle + seed + along) + (waves / 2) * Math.cos(2 * angle + seed);
      return at(along + length * swell * Math.cos(angle), right + width * swell * Math.sin(angle));
    });
  const fairway = (from, to) =>
    around(2 * OUTLINE_POINTS, (part) => {
      const angle = part * 2 * Math.PI;
      const along = (from + to) / 2 + ((to - from) / 2) * Math.cos(angle);
      const halfWidth = (15 + 3 * Math.sin(along / 31 + seed)) * Math.cbrt(Math.sin(angle));
      return at(along, halfWidth + 3 * Math.sin(along / 47 + seed));
    });
  const teeBox = (along) => [at(along - 5, -4), at(along + 5, -4), at(along + 5, 4), at(along - 5, 4)];

  const bunkers = {
    'drive-left': blob(corner - 6, -25, 13, 5, 0.2),
    'drive-right': blob(corner + 10, 25, 12, 5, 0.2),
    'lay-up': blob(metres - 85, 9, 7, 6, 0.2),
    left: blob(metres - 4, -20, 9, 4, 0.2),
    right: blob(metres - 2, 20, 8, 4, 0.2),
    front: blob(metres - 23, -5, 4, 8, 0.2),
    back: blob(metres + 23, 4, 3.5, 8, 0.2),
  };
  const ponds = {
    left: blob(metres * 0.7, -46, metres * 0.22, 18),
    right: blob(metres * 0.7, 46, metres * 0.22, 18),
    carry: blob(metres - 42, 2, 14, 34),
  };
  return {
    line: par === 3 ? [at(0), at(metres)] : [at(0), at(corner), at(metres)],
    green: blob(metres, 0, 15, 12),
    tees: teeSetbacks.map(teeBox),
    fairways: par === 3 ? [] : [fairway(corner * 0.55, metres - (water === 'carry' ? 62 : 28))],
    bunkers: sand.map((place) => bunkers[place]),
    water: water ? [ponds[water]] : [],
  };
}

/** Invents a sample hole's shapes from its description. It plays on a compass `bearing`, a short walk on from `start`. */
export function drawHole(start, number, { bearing, ...description }) {
  const { toPlace } = projectionAround(start);
  const [sin, cos] = [Math.sin, Math.cos].map((of) => of((bearing * Math.PI) / 180));
  const place = ({ x, y }) => toPlace({ x: x * cos + (y + WALK_METRES) * sin, y: (y + WALK_METRES) * cos - x * sin });
  const { line, green, ...groups } = sketch({ ...description, seed: number });
  return {
    line: line.map(place),
    green: green.map(place),
    ...Object.fromEntries(
      Object.entries(groups).map(([kind, outlines]) => [kind, outlines.map((outline) => outline.map(place))]),
    ),
  };
}
