import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/**
 * A row of a ListCard, between optional `leading` and `trailing` elements. With `onPress` it is a
 * button that ends in a chevron.
 */
const ListRow = ({ title, detail, leading, trailing, ...containerProps }) => {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container style={styles.row} {...containerProps}>
      {leading}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
      {isPressable && <Icon name="chevron-forward" size={18} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
});

export default ListRow;
