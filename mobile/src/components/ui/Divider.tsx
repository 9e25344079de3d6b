import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/core/createThemedStyles';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** Its children, with a divider between each two. */
export function DividedRows({ children }: { children: ReactNode }): ReactElement[] {
  return (Children.toArray(children) as ReactElement[]).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
