import { useState } from 'react';
import { matchesTyped } from '../../../helpers/Common/textSearch.helper';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import { placeOf } from '../../../helpers/Courses/courseText.helper';
import { ListRow, RowGroup, SearchBox, Section, Text } from '../../Common';

const CHOICES_SHOWN = 10;
const UNNAMED = 'The rounds with no name';

/** `options` are rows `{ title, subtitle, onPress }`, searched when there are many. `last` is a row that always shows. */
function Question({ title, hint, options, last }) {
  const [text, setText] = useState('');
  const matches = options.filter((option) => matchesTyped(dotted([option.title, option.subtitle]), text));
  return (
    <Section title={title}>
      <Text tone="second">{hint}</Text>
      {options.length > CHOICES_SHOWN && <SearchBox label="Search" value={text} onChange={setText} />}
      <RowGroup>
        {matches.slice(0, CHOICES_SHOWN).map((option) => (
          <ListRow key={options.indexOf(option)} {...option} />
        ))}
        {matches.length === 0 && <ListRow tone="third" title="Nothing matches" />}
        {matches.length > CHOICES_SHOWN && (
          <ListRow tone="third" title={`Search to see ${matches.length - CHOICES_SHOWN} more`} />
        )}
        {last && <ListRow {...last} />}
      </RowGroup>
    </Section>
  );
}

export function PlayerQuestion({ question: { names, hasUnnamed }, onAnswer }) {
  return (
    <Question
      title="Which player are you?"
      hint="This file has more than one golfer. Only your own rounds are imported."
      options={names.map((name) => ({ title: name, onPress: () => onAnswer(name) }))}
      last={hasUnnamed && { title: UNNAMED, onPress: () => onAnswer('') }}
    />
  );
}

export function CourseQuestion({ question: { name, rounds, choices }, toFollow, onAnswer }) {
  const more = toFollow > 0 ? ` ${counted(toFollow, 'more course')} to go.` : '';
  return (
    <Question
      title={`Which course is “${name}”?`}
      hint={`Your answer goes for ${counted(rounds, 'round')}.${more}`}
      options={choices.map((course) => ({
        title: course.name,
        subtitle: dotted([placeOf(course), course.known && 'One of yours']),
        onPress: () => onAnswer({ name, course }),
      }))}
      last={{ title: 'None of these', onPress: () => onAnswer({ name, course: null }) }}
    />
  );
}

/** What the golfer has said so far. A tap asks that question again. */
export function Answers({ player, courses, onChangePlayer, onChangeCourse, disabled }) {
  if (player === undefined && courses.length === 0) return null;
  const row = {
    disabled,
    trailing: (
      <Text variant="label" tone="accent">
        Change
      </Text>
    ),
  };
  return (
    <RowGroup>
      {player !== undefined && (
        <ListRow
          {...row}
          icon="account-outline"
          label="Change player"
          title={player || UNNAMED}
          onPress={onChangePlayer}
        />
      )}
      {courses.map(({ name, course }) => (
        <ListRow
          key={name}
          {...row}
          icon="golf"
          label={`Change ${name}`}
          title={course?.name ?? name}
          subtitle={course ? placeOf(course) : 'Not a listed course'}
          onPress={() => onChangeCourse(name)}
        />
      ))}
    </RowGroup>
  );
}
