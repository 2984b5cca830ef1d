import { View } from 'react-native';
import { useHaptics } from '../hooks/useHaptics';
import { useLargeText } from '../hooks/useStatus';
import AppText from './AppText';
import PressableScale from './PressableScale';

/** A round choice in a wrapping grid of seven columns, or four at large text sizes. */
const RoundChoice = ({
  text,
  isSelected,
  isBare = false,
  onPress,
  ...props
}) => {
  const playHaptic = useHaptics();
  const isTextLarge = useLargeText();
  // Yoga derives the height from the width before it applies `maxWidth`.
  const maxSizeClass = isTextLarge ? 'max-h-16 max-w-16' : 'max-h-11 max-w-11';
  const unselectedClass = isBare ? '' : 'bg-control';
  return (
    <PressableScale
      aria-checked={isSelected}
      pressedScale={0.88}
      containerClassName={isTextLarge ? 'w-1/4' : 'w-[14.28%]'}
      className="min-h-11 items-center justify-center p-0.5"
      onPress={() => {
        playHaptic('tick');
        onPress();
      }}
      {...props}
    >
      <View
        className={`aspect-square w-full items-center justify-center rounded-full ${maxSizeClass} ${isSelected ? 'bg-primary' : unselectedClass}`}
      >
        <AppText
          weight={isBare && !isSelected ? 'regular' : 'semibold'}
          tone={isSelected ? 'on-primary' : 'ink'}
        >
          {text}
        </AppText>
      </View>
    </PressableScale>
  );
};

export default RoundChoice;
