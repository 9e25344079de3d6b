import { Children, Fragment, type ReactElement, type ReactNode } from 'react';

import { Divider } from './Divider';

/** Its children, with a divider between each two. */
export function DividedRows({ children }: { children: ReactNode }): ReactElement[] {
  return (Children.toArray(children) as ReactElement[]).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
}
