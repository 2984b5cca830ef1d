import { View } from 'react-native';
import { DAWN_HOUR } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import SkyFill from './SkyFill';

/** An icon on a disc of the sky at `hour`, a title, a message and `children`. */
const EmptyState = ({
  icon,
  hour = DAWN_HOUR,
  isCompact = false,
  title,
  message,
  children,
}) => (
  <View className="grow items-center justify-center px-4 py-6">
    <View className={`rounded-full bg-control ${isCompact ? 'p-3' : 'p-7'}`}>
      <View
        className={`items-center justify-center overflow-hidden rounded-full ${isCompact ? 'h-20 w-20' : 'h-32 w-32'}`}
      >
        <SkyFill hour={hour} />
        <Icon icon={icon} size={isCompact ? 30 : 50} tone="on-sky" />
      </View>
    </View>
    <AppText
      role="heading"
      aria-level={2}
      size="heading"
      weight="bold"
      className="mt-6 text-center"
    >
      {title}
    </AppText>
    <AppText tone="muted" className="mt-2 max-w-[280px] text-center">
      {message}
    </AppText>
    {children}
  </View>
);

export default EmptyState;
