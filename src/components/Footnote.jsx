import AppText from './AppText';

/** An explanation beneath a card. */
const Footnote = ({ children }) => (
  <AppText size="secondary" tone="muted" className="px-1 py-2">
    {children}
  </AppText>
);

export default Footnote;
