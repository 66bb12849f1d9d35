import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { ROW_PADDING } from '../theme';
import { Card, type CardProps } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its direct children. Long lists use `CardSegment`. */
export function ListCard({ children, ...props }: Omit<CardProps, 'padded'>): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props} padded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={ROW_PADDING} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
