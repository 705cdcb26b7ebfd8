import { Icon, ListRow } from '../../Common';

export default function TickRow({ ticked, ...row }) {
  const tick = <Icon name={ticked ? 'check-circle' : 'circle-outline'} tone={ticked ? 'accent' : 'edge'} />;
  return <ListRow role="checkbox" label={row.title} aria-checked={ticked} trailing={tick} {...row} />;
}
