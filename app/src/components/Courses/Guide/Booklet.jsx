import { useRef, useState } from 'react';
import { ratingText, teeTitle } from '../../../helpers/Courses/courseText.helper';
import { useChosenTee, useGuide } from '../../../hooks/Courses/useCourse';
import { IconButton, OptionRow, Page, QueryState, RowGroup, Sheet } from '../../Common';
import HoleSwiper from '../../Scoring/Hole/HoleSwiper';
import NoScorecardYet from '../Scorecard/NoScorecardYet';
import TeeSwatch from '../Scorecard/TeeSwatch';
import UnitSwitch from '../UnitSwitch';
import GuidePage from './GuidePage';
import HoleNumbers from './HoleNumbers';

export default function Booklet({ course, asked, teeSetId, onTurn }) {
  const guide = useGuide(course.id);
  const [tee, chooseTee] = useChosenTee(course, teeSetId);
  const [choosing, setChoosing] = useState(false);
  const scrollRef = useRef(null);
  const page = { title: 'Hole guide', subtitle: course.name, scrollRef };
  const count = guide.holeCountWith(tee);
  // Wraps round, which also finds the hole for a nine that is played twice.
  const wrapped = (hole) => ((((hole - 1) % count) + count) % count) + 1;
  const number = wrapped(asked);

  function turnTo(hole) {
    onTurn(wrapped(hole));
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  if (count === 0) {
    return (
      <Page {...page}>
        <QueryState query={guide}>{() => <NoScorecardYet courseId={course.id} />}</QueryState>
      </Page>
    );
  }

  return (
    <Page
      {...page}
      action={<IconButton icon="tune-variant" label="Tee and units" onPress={() => setChoosing(true)} />}
      footer={<HoleNumbers count={count} number={number} onChange={turnTo} />}
    >
      <HoleSwiper hasPrevious hasNext onTurn={(step) => turnTo(number + step)}>
        <GuidePage course={course} guide={guide} tee={tee} number={number} />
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
