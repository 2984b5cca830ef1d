import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import ListRow from './ListRow';
import RowGroup from './RowGroup';

/** The card that ends an editor. */
const DeleteRow = ({ title, onPress }) => (
  <RowGroup>
    <ListRow
      icon={faTrash}
      tone="danger"
      title={title}
      trailing={null}
      onPress={onPress}
    />
  </RowGroup>
);

export default DeleteRow;
