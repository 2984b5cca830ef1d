import { Children, Fragment } from 'react';
import { View } from 'react-native';
import Card from './Card';

/** A card of rows with a divider between each two. */
const RowGroup = ({ children, ...props }) => (
  <Card className="overflow-hidden" {...props}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <View className="mx-4 h-px bg-divider" />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export default RowGroup;
