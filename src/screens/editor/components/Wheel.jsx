import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { floorMod } from '../../../domain/calendar';
import { useHaptics } from '../../../hooks/useHaptics';
import WheelItem from './WheelItem';

const ITEM_HEIGHT = 52;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const renderItemContainer = ({ key, item, index, listRef }) => (
  <WheelItem key={key} item={item} index={index} listRef={listRef} />
);

/**
 * One column of `items`, each `{ value, label, fontSize }`. It reports every item
 * that passes the centre, so a save during a spin takes the time on screen.
 */
const Wheel = ({ label, items, value, width, onChange }) => {
  const { WheelPicker } = useServices();
  const playHaptic = useHaptics();
  // The picker scrolls to any new `value`, so it gets one only when at rest. A
  // change from elsewhere mounts it afresh rather than scrolling through others.
  const [picker, setPicker] = useState({
    key: 0,
    restValue: value,
    shownValue: value,
  });
  if (value !== picker.shownValue) {
    setPicker({ key: picker.key + 1, restValue: value, shownValue: value });
  }
  const index = items.findIndex(item => item.value === value);

  const handleValueChanging = ({ item }) => {
    playHaptic('tick');
    setPicker(state => ({ ...state, shownValue: item.value }));
    onChange(item.value);
  };

  const handleAccessibilityAction = ({ nativeEvent }) => {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(items[floorMod(index + step, items.length)].value);
  };

  return (
    <View
      accessible
      // On iOS `role="slider"` does not make a view adjustable.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={items.length - 1}
      aria-valuenow={index}
      aria-valuetext={items[index].label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden className="h-[184px] justify-center overflow-hidden">
        <WheelPicker
          key={picker.key}
          data={items}
          value={picker.restValue}
          width={width}
          itemHeight={ITEM_HEIGHT}
          renderItemContainer={renderItemContainer}
          renderOverlay={null}
          onValueChanging={handleValueChanging}
          onValueChanged={({ item }) =>
            setPicker(state => ({ ...state, restValue: item.value }))
          }
        />
      </View>
    </View>
  );
};

export default Wheel;
