import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Sheet from '../../../components/overlay/Sheet';

const LicenseSheet = ({ name, text }) => (
  <Sheet title={name}>
    {/* Focusable, so that a keyboard can scroll it. */}
    <View
      role="article"
      aria-label={name}
      tabIndex={0}
      className="gap-3 px-2 pb-3"
    >
      {text.split('\n\n').map((paragraph, index) => (
        <AppText key={index} size="secondary">
          {paragraph}
        </AppText>
      ))}
    </View>
  </Sheet>
);

export default LicenseSheet;
