import { faMicrophone } from '@fortawesome/free-solid-svg-icons/faMicrophone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import ScrollScreen from '../../components/ScrollScreen';
import SegmentedControl from '../../components/SegmentedControl';
import { useServices } from '../../context/ServicesContext';
import CountdownPreview from './components/CountdownPreview';
import GuideCard from './components/GuideCard';
import HomeWidgetPreview from './components/HomeWidgetPreview';
import LockWidgetPreview from './components/LockWidgetPreview';

const WIDGET_SIZES = ['small', 'medium', 'large'];

const WidgetsInfo = () => {
  const { t } = useTranslation(undefined, { keyPrefix: 'widgets' });
  const { platform } = useServices().deviceSettings;
  const [size, setSize] = useState('medium');
  return (
    <ScrollScreen title={t('title')}>
      <GuideCard
        title={t('home.title')}
        description={t(`home.${size}`)}
        steps={t(`home.steps.${platform}`, { returnObjects: true })}
      >
        <SegmentedControl
          label={t('size')}
          options={WIDGET_SIZES.map(value => ({
            value,
            label: t(`sizes.${value}`),
          }))}
          value={size}
          onChange={setSize}
        />
        <HomeWidgetPreview size={size} />
      </GuideCard>
      {platform === 'ios' && (
        <GuideCard
          title={t('lock.title')}
          description={t('lock.description')}
          steps={t('lock.steps', { returnObjects: true })}
        >
          <LockWidgetPreview />
        </GuideCard>
      )}
      <GuideCard
        title={t(`countdown.title.${platform}`)}
        description={t(`countdown.description.${platform}`)}
      >
        <CountdownPreview />
      </GuideCard>
      <GuideCard
        title={t('voice.title')}
        description={t(`voice.description.${platform}`)}
      >
        <View className="flex-row items-center gap-3 rounded-field bg-control p-3">
          <IconTile icon={faMicrophone} size={40} />
          <AppText weight="semibold" className="flex-1">
            {t(`voice.phrase.${platform}`)}
          </AppText>
        </View>
      </GuideCard>
    </ScrollScreen>
  );
};

export default WidgetsInfo;
