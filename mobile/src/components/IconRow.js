import Icon from './Icon.js';
import ListRow from './ListRow.js';

/** A ListRow that starts with the Ionicons glyph `icon`. */
const IconRow = ({ icon, ...rowProps }) => (
  <ListRow leading={<Icon name={icon} size={22} />} {...rowProps} />
);

export default IconRow;
