import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

/** A short line of colored text after a small icon. */
const StatusLine = ({ icon, tone, text, className = '' }) => (
  <View className={`flex-row items-center gap-1.5 ${className}`}>
    <Icon icon={icon} size={13} tone={tone} />
    <AppText size="secondary" weight="medium" tone={tone} className="shrink">
      {text}
    </AppText>
  </View>
);

export default StatusLine;
