import { metresIn } from '@golf-community/rules/courses/lengths';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { teePaint } from '../../../helpers/Courses/courseText.helper';
import { pictureWidth } from '../../../helpers/Courses/holeFrame.helper';
import { Notice } from '../../Common';
import GuideImage from './GuideImage';
import HoleDiagram from './HoleDiagram';
import HoleMap from './HoleMap';
import Zoomable from './Zoomable';

const SHARE_OF_SCREEN = 0.56;
const SHORTEST = 380;

/** The editor's image, else the mapped shapes, else a plain diagram. `measured` is its length by golfers' marks. */
export default function HolePicture({ page, plan, measured, tee, unit }) {
  const screen = useWindowDimensions();
  const [imageFailed, setImageFailed] = useState(false);
  const box = { width: pictureWidth(screen), height: Math.max(SHORTEST, Math.round(screen.height * SHARE_OF_SCREEN)) };
  const teeColour = teePaint(!tee || plan?.isFromBackTee ? '' : tee.name).ground;
  const hole = tee?.holes[page.number - 1];

  if (page.guideImageUrl && !imageFailed) {
    return (
      <Zoomable {...box}>
        {() => (
          <View accessible role="img" aria-label={`Picture of hole ${page.number}`} style={box}>
            <GuideImage
              url={page.guideImageUrl}
              contentFit="contain"
              allowDownscaling={false}
              onError={() => setImageFailed(true)}
            />
          </View>
        )}
      </Zoomable>
    );
  }
  if (plan) return <HoleMap number={page.number} plan={plan} unit={unit} teeColour={teeColour} {...box} />;
  return (
    <>
      {imageFailed && (
        <Notice tint="neutral" icon="map-outline" message="The picture of this hole could not be loaded." />
      )}
      <HoleDiagram
        page={page}
        par={hole?.par}
        length={hole?.[unit] ? hole[unit] * metresIn(unit) : measured}
        unit={unit}
        teeColour={teeColour}
        width={box.width}
      />
    </>
  );
}
