import Icon from '../../components/Icon.js';
import ListRow from '../../components/ListRow.js';

/** A ListRow that starts with the Ionicons glyph `icon`. */
const IconRow = ({ icon, ...rowProps }) => (
  <ListRow leading={<Icon name={icon} size={22} />} {...rowProps} />
);

export default IconRow;
