import { StyleSheet, View } from 'react-native';
import { SHADOWS } from '../constants/theme';
import { useServices } from '../context/ServicesContext';
import { useSolidFills } from '../hooks/useStatus';

/** A surface that floats over content: glass, or `solidClassName` without it. */
const GlassSurface = ({
  radius,
  className = '',
  solidClassName = 'bg-solid',
  children,
}) => {
  const { GlassView } = useServices();
  const isSolid = useSolidFills() || !GlassView;
  const shapeStyle = { borderRadius: radius };
  return (
    <View className={className} style={{ ...SHADOWS.floating, ...shapeStyle }}>
      {!isSolid && <GlassView style={[StyleSheet.absoluteFill, shapeStyle]} />}
      <View
        className={`absolute inset-0 border border-edge ${isSolid ? solidClassName : 'bg-glass'}`}
        style={shapeStyle}
      />
      {children}
    </View>
  );
};

export default GlassSurface;
