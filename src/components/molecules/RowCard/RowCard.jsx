import { Children, Fragment } from 'react';
import { Card } from '../../atoms/Card/Card';
import { Divider } from '../../atoms/Divider/Divider';

/** A flush Card with a divider between its rows. */
export function RowCard({ children, ...props }) {
  return (
    <Card isFlush {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
