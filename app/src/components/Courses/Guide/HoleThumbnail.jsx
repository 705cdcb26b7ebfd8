import { planHole } from '@golf-community/rules/geometry/yardageBook';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { frameHole } from '../../../helpers/Courses/holeFrame.helper';
import styles from '../../../styles/Courses/coursePage.styles';
import GuideImage from './GuideImage';
import HoleGround from './HoleGround';

const BOX = { width: 92, height: styles.holeThumbnail.height, marginX: 8, marginY: 10 };

export default function HoleThumbnail({ page: { shapes, guideImageUrl } }) {
  const plan = useMemo(() => shapes && planHole(shapes), [shapes]);
  return (
    <View aria-hidden style={styles.holeThumbnail}>
      {plan && (
        <Svg width={BOX.width} height={BOX.height}>
          <HoleGround plan={plan} frame={frameHole(plan, BOX)} />
        </Svg>
      )}
      {guideImageUrl && <GuideImage url={guideImageUrl} contentFit="cover" />}
    </View>
  );
}
