import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { teePaint, UNIT_MARKS } from '../../../helpers/Courses/courseText.helper';
import { size, space } from '../../../theme';
import { Notice, Text } from '../../Common';
import GuideImage from './GuideImage';
import HoleDrawing, { discsOn } from './HoleDrawing';
import Zoomable from './Zoomable';

const SHARE_OF_SCREEN = 0.58;
const SHORTEST = 380;

/** The editor's image, else the mapped shapes. A hole with neither is never given an invented picture. */
export default function HolePicture({ page, plan, tee, unit }) {
  const screen = useWindowDimensions();
  const [imageFailed, setImageFailed] = useState(false);
  const box = {
    width: Math.min(screen.width, size.column) - 2 * space.lg,
    height: Math.max(SHORTEST, Math.round(screen.height * SHARE_OF_SCREEN)),
  };

  if (page.guideImageUrl && !imageFailed) {
    return (
      <Zoomable label={`Picture of hole ${page.number}`} {...box}>
        <GuideImage
          url={page.guideImageUrl}
          contentFit="contain"
          allowDownscaling={false}
          onError={() => setImageFailed(true)}
        />
      </Zoomable>
    );
  }
  if (!plan) {
    const message = imageFailed
      ? 'The picture of this hole could not be loaded.'
      : 'This hole has not been mapped yet, so there are only its figures.';
    return <Notice tint="neutral" icon="map-outline" message={message} />;
  }
  return (
    <>
      <Zoomable label={`Map of hole ${page.number}`} {...box}>
        <HoleDrawing plan={plan} unit={unit} teeColour={teePaint(plan.isFromBackTee ? '' : tee.name).ground} {...box} />
      </Zoomable>
      <Text variant="caption" tone="third">
        Reach–carry from the marked tee, with an arc every 50 {UNIT_MARKS[unit]}.
        {discsOn(plan, unit).length > 0 && ' Each disc gives the distance to the green.'}
        {plan.fairways.length === 0 && ' No fairway is mapped.'}
      </Text>
    </>
  );
}
