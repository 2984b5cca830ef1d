import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import PressableScale from '../../../components/PressableScale';

const ACTION_WIDTH = 72;
const PANEL_MARGIN = 8;

const FILL_CLASSES = { primary: 'bg-primary', danger: 'bg-danger' };

// The ref of the row that was swiped last, which closes when another is swiped.
let lastSwipedRef = null;

const ActionButton = ({
  action: { label, icon, tone = 'primary' },
  onPress,
}) => (
  <PressableScale className="w-[72px] items-center gap-1" onPress={onPress}>
    <View
      className={`h-11 w-11 items-center justify-center rounded-full ${FILL_CLASSES[tone]}`}
    >
      <Icon icon={icon} tone={`on-${tone}`} />
    </View>
    <AppText size={12} weight="medium" className="text-center">
      {label}
    </AppText>
  </PressableScale>
);

/** Follows the row's edge, since a translucent card would show it underneath. */
const ActionPanel = ({ side, width, translation, children }) => {
  const restOffset = side === 'left' ? -width : width;
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get() + restOffset }],
  }));
  return (
    <Animated.View
      className={`flex-row items-center ${side === 'left' ? 'justify-end' : ''}`}
      style={[{ width }, panelStyle]}
    >
      {children}
    </Animated.View>
  );
};

/** Swipeable calls no `onSwipeableClose` after a cancelled swipe, so this watches its position. */
const SwipeObserver = ({ translation, onSwipedChange }) => {
  useAnimatedReaction(
    () => translation.get() !== 0,
    (isSwiped, wasSwiped) => {
      if (isSwiped !== Boolean(wasSwiped)) {
        scheduleOnRN(onSwipedChange, isSwiped);
      }
    },
  );
  return null;
};

/** Reveals those of `actions` that have a `swipeSide` beside `children(isSwiped)`. */
const SwipeActions = ({ actions, children }) => {
  const swipeableRef = useRef(null);
  // The buttons mount only during a swipe, which keeps a long list light.
  const [isSwiped, setIsSwiped] = useState(false);

  useEffect(() => {
    if (isSwiped && lastSwipedRef !== swipeableRef) {
      lastSwipedRef?.current?.close();
      lastSwipedRef = swipeableRef;
    }
  }, [isSwiped]);

  const renderActions = (side, translation) => {
    const sideActions = actions.filter(action => action.swipeSide === side);
    return (
      <ActionPanel
        side={side}
        width={sideActions.length * ACTION_WIDTH + PANEL_MARGIN}
        translation={translation}
      >
        {isSwiped &&
          sideActions.map(action => (
            <ActionButton
              key={action.name}
              action={action}
              onPress={() => {
                swipeableRef.current.close();
                action.run();
              }}
            />
          ))}
      </ActionPanel>
    );
  };

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderLeftActions={(progress, translation) => (
        <>
          <SwipeObserver
            translation={translation}
            onSwipedChange={setIsSwiped}
          />
          {renderActions('left', translation)}
        </>
      )}
      renderRightActions={(progress, translation) =>
        renderActions('right', translation)
      }
    >
      {children(isSwiped)}
    </Swipeable>
  );
};

export default SwipeActions;
