import { useState } from 'react';
import { formatDate } from '../../../helpers/Common/calendar.helper';
import { matchesTyped } from '../../../helpers/Common/textSearch.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import { ListRow, RowGroup, SearchBox, Section, Text } from '../../Common';

const CHOICES_SHOWN = 10;
const MOST_OWN_NAMES = 4;
export const UNNAMED = 'The rounds with no name';

/** `options` are rows `{ title, subtitle, onPress }`, searched when there are many. `others` always show. */
export function Question({ title, hint, options, others = [] }) {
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
        {text !== '' && matches.length === 0 && <ListRow tone="third" title="Nothing matches" />}
        {matches.length > CHOICES_SHOWN && (
          <ListRow tone="third" title={`Search to see ${matches.length - CHOICES_SHOWN} more`} />
        )}
        {others.filter(Boolean).map((option) => (
          <ListRow key={option.title} {...option} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PlayerQuestion({ question: { names, hasUnnamed }, onAnswer }) {
  const everyName = hasUnnamed ? [...names, ''] : names;
  return (
    <Question
      title="Which player are you?"
      hint="This file has more than one golfer. Only your own rounds are imported."
      options={names.map((name) => ({ title: name, onPress: () => onAnswer(name) }))}
      others={[
        hasUnnamed && { title: UNNAMED, onPress: () => onAnswer('') },
        names.length <= MOST_OWN_NAMES && {
          title: 'These are all me',
          tone: 'second',
          onPress: () => onAnswer(everyName),
        },
      ]}
    />
  );
}

export function DateQuestion({ question, onAnswer }) {
  return (
    <Question
      title={`Which day is ${question.example}?`}
      hint="The dates in this file read either way. Your answer goes for them all."
      options={['dayFirst', 'monthFirst'].map((order) => ({
        title: formatDate(question[order]),
        onPress: () => onAnswer(order),
      }))}
    />
  );
}
