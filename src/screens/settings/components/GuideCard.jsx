import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import SectionTitle from '../../../components/SectionTitle';

/** A picture (`children`), what it shows, and the numbered `steps` that set it up. */
const GuideCard = ({ title, description, steps = [], children }) => (
  <>
    <SectionTitle>{title}</SectionTitle>
    <Card className="gap-3 p-3">
      {children}
      <View className="gap-2.5 px-1 pb-1">
        <AppText weight={steps.length > 0 ? 'semibold' : 'regular'}>
          {description}
        </AppText>
        {steps.map((step, index) => (
          <View key={step} accessible className="flex-row items-center gap-3">
            <View className="h-6 w-6 items-center justify-center rounded-full bg-control">
              <AppText size={13} weight="semibold">
                {index + 1}
              </AppText>
            </View>
            <AppText size="secondary" tone="muted" className="flex-1">
              {step}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  </>
);

export default GuideCard;
