import { View } from 'react-native';
import SkyFill from './SkyFill';

/** A SkyFill with its glow moved right, for a clipped card whose text would cross it. */
const ShiftedSkyFill = ({ hour }) => (
  <View className="absolute -bottom-2 -right-14 left-0 top-0">
    <SkyFill hour={hour} />
  </View>
);

export default ShiftedSkyFill;
