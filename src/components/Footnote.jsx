import AppText from './AppText';

/** An explanation beside a card. */
const Footnote = ({ className = '', children }) => (
  <AppText size="secondary" tone="muted" className={`px-1 py-2 ${className}`}>
    {children}
  </AppText>
);

export default Footnote;
