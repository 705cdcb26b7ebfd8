import Icon from './Icon';
import ListRow from './ListRow';

export default function OptionRow({ chosen, ...row }) {
  return (
    <ListRow
      role="radio"
      aria-checked={chosen}
      trailing={chosen ? <Icon name="check" tone="accent" /> : null}
      {...row}
    />
  );
}
