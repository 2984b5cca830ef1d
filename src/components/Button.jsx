import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';

const VARIANTS = {
  primary: { fillClass: 'bg-primary', tone: 'on-primary' },
  danger: { fillClass: 'bg-danger', tone: 'on-danger' },
  plain: { fillClass: 'bg-control', tone: 'ink' },
};

/** A pill button. A disabled one turns plain. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  disabled = false,
  ...props
}) => {
  const { fillClass, tone } = disabled
    ? { ...VARIANTS.plain, tone: 'muted' }
    : VARIANTS[variant];
  const sizeClass = isCompact ? 'min-h-11 px-5' : 'min-h-[54px] px-6';
  return (
    <PressableScale
      disabled={disabled}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 ${sizeClass} ${fillClass}`}
      {...props}
    >
      {icon && <Icon icon={icon} size={15} tone={tone} />}
      <AppText weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </PressableScale>
  );
};

export default Button;
