import { useField } from 'formik';
import Card from '../../../components/Card';
import PressableScale from '../../../components/PressableScale';
import SectionTitle from '../../../components/SectionTitle';
import { useHaptics } from '../../../hooks/useHaptics';

/**
 * The form field `name` as six columns of `options`, each `{ value, label }` and
 * drawn by `renderOption(value, isSelected)`.
 */
const ChoiceGrid = ({ name, title, options, renderOption }) => {
  const [{ value: selectedValue }, , { setValue }] = useField(name);
  const playHaptic = useHaptics();
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card
        role="radiogroup"
        aria-label={title}
        className="flex-row flex-wrap p-2"
      >
        {options.map(({ value, label }) => (
          <PressableScale
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === selectedValue}
            pressedScale={0.85}
            containerClassName="w-[16.66%]"
            className="h-[54px] items-center justify-center"
            onPress={() => {
              playHaptic('tick');
              setValue(value);
            }}
          >
            {renderOption(value, value === selectedValue)}
          </PressableScale>
        ))}
      </Card>
    </>
  );
};

export default ChoiceGrid;
