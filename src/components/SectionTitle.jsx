import AppText from './AppText';

const SectionTitle = ({ children }) => (
  <AppText
    role="heading"
    aria-level={2}
    size="secondary"
    weight="medium"
    tone="muted"
    className="px-1 pb-2 pt-3"
  >
    {children}
  </AppText>
);

export default SectionTitle;
