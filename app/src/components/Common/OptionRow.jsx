import Icon from './Icon';
import ListRow from './ListRow';

export default function OptionRow({ chosen, ...row }) {
  return (
    <ListRow
      role="radio"
      aria-checked={chosen}
      trailing={<Icon name={chosen ? 'radiobox-marked' : 'radiobox-blank'} tone={chosen ? 'accent' : 'edge'} />}
      {...row}
    />
  );
}
