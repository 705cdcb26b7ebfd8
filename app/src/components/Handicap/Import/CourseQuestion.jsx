import { figureIn } from '@golf-community/rules/courses/teeDraft';
import { isRated, teeTitle } from '@golf-community/rules/courses/tees';
import { namesRatedTee } from '@golf-community/rules/handicap/roundFiles';
import { typedRatingSchema } from '@golf-community/rules/schemas/roundFile';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import { placeOf, ratingText } from '../../../helpers/Courses/courseText.helper';
import { useCourse } from '../../../hooks/Courses/useCourse';
import { QueryState, Text } from '../../Common';
import { FormSheet } from '../../Common/Form';
import RatingFields from '../../Courses/Scorecard/RatingFields';
import CourseChooser from '../../Rounds/Setup/CourseChooser';
import { Question } from './ImportQuestions';

function WhichCourse({ question: { name, rounds, choices }, onPick }) {
  const [isSearching, setSearching] = useState(false);
  const navigation = useNavigation();
  const addedId = useRoute().params?.courseId;
  const takeAdded = useEffectEvent(() => {
    navigation.setParams({ courseId: undefined });
    onPick(addedId);
  });
  useEffect(() => {
    if (addedId) takeAdded();
  }, [addedId]);

  return (
    <>
      <Question
        title={name ? `Which course is “${name}”?` : 'Where did you play?'}
        hint={
          name
            ? `Your answer goes for ${counted(rounds, 'round')}.`
            : `The file names no course for ${counted(rounds, 'round')}.`
        }
        options={choices.map((course) => ({
          title: course.name,
          subtitle: dotted([placeOf(course), course.known && 'One of yours']),
          onPress: () => onPick(course.id),
        }))}
        others={[
          { icon: 'magnify', title: 'Search for it', onPress: () => setSearching(true) },
          {
            icon: 'pencil-outline',
            title: name ? 'Keep the name as typed' : 'Leave it unnamed',
            onPress: () => onPick(null),
          },
        ]}
      />
      {isSearching && <CourseChooser onPick={({ id }) => onPick(id)} onClose={() => setSearching(false)} />}
    </>
  );
}

function TypedRatingSheet({ onSave, onClose }) {
  const form = useForm({
    defaultValues: { courseRating: '', slope: '' },
    resolver: ({ courseRating, slope }, ...rest) =>
      zodResolver(typedRatingSchema)({ courseRating: figureIn(courseRating), slope: figureIn(slope) }, ...rest),
  });
  return (
    <FormSheet form={form} title="Rating and slope" saveLabel="Use this rating" onSave={onSave} onClose={onClose}>
      <Text tone="second">Both are on the paper card and the club’s website, beside the tee that you played.</Text>
      <RatingFields form={form} autoFocus />
    </FormSheet>
  );
}

function WhichTee({ course, typedName, fileTee: { name, rounds }, onAnswer, onOtherCourse }) {
  const [toRate, setToRate] = useState(null);
  const tees = course?.teeSets ?? [];
  const where = course?.name ?? typedName;
  const whose = `${counted(rounds, 'round')}${name ? ` marked “${name}”` : ''}`;
  return (
    <>
      <Question
        title={`${tees.length > 0 ? 'Which tee' : 'What rating'}${where ? ` at ${where}` : ''}?`}
        hint={`${course ? placeOf(course) : 'Not a listed course'}. With a rating, ${whose} can count.`}
        options={tees.map((tee) => ({
          title: teeTitle(tee),
          subtitle: ratingText(tee),
          onPress: () => (isRated(tee) ? onAnswer : setToRate)({ name, teeSetId: tee.id }),
        }))}
        others={[
          { icon: 'slope-uphill', title: 'Type the rating and slope', onPress: () => setToRate({ name }) },
          { icon: 'magnify', title: course ? 'It was another course' : 'Find the course', onPress: onOtherCourse },
          { icon: 'clock-outline', title: 'Decide later', onPress: () => onAnswer({ name }) },
        ]}
      />
      {toRate && (
        <TypedRatingSheet onSave={(rating) => onAnswer({ ...toRate, ...rating })} onClose={() => setToRate(null)} />
      )}
    </>
  );
}

/** Settles one of a file's course names: its course where that is unsure, then any tee that the file leaves unrated. */
export default function CourseQuestion({ question, isChanging, onAnswer }) {
  const { name, course: matched, choices, unratedTees } = question;
  const asksCourse = isChanging || (!matched && (choices.length > 0 || !name));
  // Undefined until it is chosen, and null for the name as typed.
  const [courseId, setCourseId] = useState(asksCourse ? undefined : (matched?.id ?? null));
  const [tees, setTees] = useState([]);
  const query = useCourse(courseId);
  const course = courseId ? query.data : courseId;
  const fileTee = unratedTees.find(
    (tee) => !namesRatedTee(course?.teeSets ?? [], tee.name) && !tees.some((answer) => answer.name === tee.name),
  );

  const isSettled = course !== undefined && !fileTee;
  const finish = useEffectEvent(() => onAnswer({ name, courseId, tees }));
  useEffect(() => {
    if (isSettled) finish();
  }, [isSettled]);

  function chooseAgain() {
    setTees([]);
    setCourseId(undefined);
  }

  if (courseId === undefined) return <WhichCourse question={question} onPick={setCourseId} />;
  const askTee = () =>
    fileTee && (
      <WhichTee
        key={fileTee.name}
        course={course}
        typedName={name}
        fileTee={fileTee}
        onAnswer={(answer) => setTees([...tees, answer])}
        onOtherCourse={chooseAgain}
      />
    );
  return courseId ? <QueryState query={query}>{askTee}</QueryState> : askTee();
}
