import { teeTitle } from '@golf-community/rules/courses/tees';
import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { ratingText } from '../../../helpers/Courses/courseText.helper';
import { useChosenTee, useGuide } from '../../../hooks/Courses/useCourse';
import pageStyles from '../../../styles/Common/page.styles';
import { IconButton, OptionRow, Page, RowGroup, Sheet } from '../../Common';
import HoleSwiper from '../../Scoring/Hole/HoleSwiper';
import TeeSwatch from '../Scorecard/TeeSwatch';
import UnitSwitch from '../UnitSwitch';
import GuidePage from './GuidePage';
import HoleNumbers from './HoleNumbers';

export default function Booklet({ course, asked, teeSetId, onTurn }) {
  const guide = useGuide(course.id);
  const [tee, chooseTee] = useChosenTee(course, teeSetId);
  const [choosing, setChoosing] = useState(false);
  const scrollRef = useRef(null);
  const count = guide.holeCountWith(course, tee);
  // Wraps round, which also finds the hole for a nine that is played twice.
  const wrapped = (hole) => ((((hole - 1) % count) + count) % count) + 1;
  const number = wrapped(asked);

  function turnTo(hole) {
    onTurn(wrapped(hole));
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  return (
    <Page
      title="Hole guide"
      subtitle={course.name}
      scroll={false}
      action={<IconButton icon="tune-variant" label="Tee and units" onPress={() => setChoosing(true)} />}
      footer={<HoleNumbers count={count} number={number} onChange={turnTo} />}
    >
      <HoleSwiper hasPrevious hasNext onTurn={(step) => turnTo(number + step)}>
        {/* Inside the swiper, or on Android it would take a drag of the target for a scroll. */}
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={pageStyles.content}>
          <GuidePage course={course} guide={guide} tee={tee} number={number} />
        </ScrollView>
      </HoleSwiper>
      <Sheet open={choosing} title="Tee and units" onClose={() => setChoosing(false)}>
        <UnitSwitch />
        {tee && (
          <RowGroup>
            {course.teeSets.map((each) => (
              <OptionRow
                key={each.id}
                leading={<TeeSwatch name={each.name} />}
                title={teeTitle(each)}
                subtitle={ratingText(each)}
                chosen={each === tee}
                onPress={() => chooseTee(each.id)}
              />
            ))}
          </RowGroup>
        )}
      </Sheet>
    </Page>
  );
}
