import { View } from 'react-native';

const BLUR_STYLE = { backdropFilter: 'blur(22px) saturate(1.4)' };

const BlurView = ({ style }) => <View style={[style, BLUR_STYLE]} />;

export default BlurView;
