import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Sheet from './Sheet';

/** Closes with the chosen one of `actions`, each `{ name, label, icon, tone }`. */
const ActionSheet = ({ title, actions, onClose }) => (
  <Sheet title={title}>
    <RowGroup>
      {actions.map(action => (
        <ListRow
          key={action.name}
          icon={action.icon}
          tone={action.tone}
          title={action.label}
          trailing={null}
          onPress={() => onClose(action)}
        />
      ))}
    </RowGroup>
  </Sheet>
);

export default ActionSheet;
