import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';
import Panel from './Panel';

/** Rows in one card, with a hairline between each two. */
export default function RowGroup({ children }) {
  return (
    <Panel flush>
      {Children.toArray(children).map((row, position) => (
        <Fragment key={row.key}>
          {position > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}
