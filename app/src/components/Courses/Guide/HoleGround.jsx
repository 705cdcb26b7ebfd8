import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { terrain } from '../../../theme';

/** The mapped shapes of a hole, and its line of play. */
export default memo(function HoleGround({ plan, frame }) {
  const areas = (outlines, fill, stroke) =>
    outlines.map((outline, at) => <Path key={at} d={`${frame.pathOf(outline)}Z`} fill={fill} stroke={stroke} />);
  return (
    <G strokeWidth={Math.min(1, frame.scale * 2)} strokeLinejoin="round" strokeLinecap="round">
      <G>{areas(plan.fairways, terrain.fairway)}</G>
      <G>{areas(plan.water, terrain.water, terrain.waterEdge)}</G>
      <G>{areas(plan.tees, terrain.tee)}</G>
      <G>{areas(plan.green ? [plan.green] : [], terrain.green, terrain.greenEdge)}</G>
      <G>{areas(plan.bunkers, terrain.sand, terrain.sandEdge)}</G>
      <Path
        d={frame.pathOf(plan.line)}
        fill="none"
        stroke={terrain.greenEdge}
        strokeWidth={1.2}
        strokeDasharray="1 4"
      />
    </G>
  );
});
