import { View } from 'react-native';

/** A test turns it with the accessibility actions of the Wheel around it. */
const WheelPicker = () => <View />;

export default WheelPicker;
