import WheelPicker from '@quidone/react-native-wheel-picker';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

const LIST_STYLE = {
  width: '100%',
  height: '100%',
  overflowY: 'auto',
  scrollbarWidth: 'none',
  scrollSnapType: 'y mandatory',
};
const ITEM_STYLE = { scrollSnapAlign: 'center' };

/**
 * In a browser the library's own list starts at index 0, does not snap, and
 * warns about the native animation driver.
 */
const ScrollList = ({
  ref,
  data,
  initialIndex,
  itemHeight,
  pickerHeight,
  renderItem,
  scrollOffset,
  onScrollEnd,
}) => {
  const elementRef = useRef(null);

  useImperativeHandle(ref, () => ({
    scrollToIndex: ({ index }) =>
      elementRef.current.scrollTo({
        top: index * itemHeight,
        behavior: 'smooth',
      }),
  }));

  useLayoutEffect(() => {
    elementRef.current.scrollTop = initialIndex * itemHeight;
  }, [initialIndex, itemHeight]);

  return (
    <div
      ref={elementRef}
      tabIndex={-1}
      style={{ ...LIST_STYLE, paddingBlock: (pickerHeight - itemHeight) / 2 }}
      onScroll={event => scrollOffset.setValue(event.target.scrollTop)}
      onScrollEnd={onScrollEnd}
    >
      {data.map((item, index) => (
        <div key={item.value} style={ITEM_STYLE}>
          {renderItem({ key: item.value, item, index })}
        </div>
      ))}
    </div>
  );
};

const renderList = props => <ScrollList {...props} />;

const BrowserWheelPicker = props => (
  <WheelPicker renderList={renderList} {...props} />
);

export default BrowserWheelPicker;
