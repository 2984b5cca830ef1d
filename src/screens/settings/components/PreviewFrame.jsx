import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import ShiftedSkyFill from '../../../components/ShiftedSkyFill';

/** One line of a picture. It ignores the user's text size, as the picture does. */
export const PreviewText = props => (
  <AppText
    size={13}
    weight="medium"
    tone="on-sky"
    numberOfLines={1}
    {...props}
  />
);

/** A picture on the sky at `hour`, which a screen reader treats as one image. */
const PreviewFrame = ({ hour, className, children }) => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('widgets.example.label')}
      className={`overflow-hidden ${className}`}
    >
      <ShiftedSkyFill hour={hour} />
      {children}
    </View>
  );
};

export default PreviewFrame;
