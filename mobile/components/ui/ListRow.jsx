import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Type from './Type.jsx';

/**
 * A line in a card or sheet: a picture, a title over its detail, then a value or a chevron.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.detail]
 * @param {string} [props.icon]
 * @param {React.ReactNode} [props.leading] - in place of an icon
 * @param {string} [props.value]
 * @param {React.ReactNode} [props.trailing] - in place of the chevron that `onPress` brings
 * @param {string} [props.tone] - colours the icon and the title
 */
const ListRow = ({ title, detail, icon, leading, value, trailing, tone, style, ...rest }) => {
  const Frame = rest.onPress ? Tappable : View;
  const chevron = rest.onPress && <Icon name="chevron-forward" size={18} tone="muted" />;
  return (
    <Frame style={[styles.row, style]} {...rest}>
      {icon ? <Icon name={icon} size={24} tone={tone ?? 'link'} /> : leading}
      <View style={styles.words}>
        <Type variant="strong" tone={tone}>
          {title}
        </Type>
        {Boolean(detail) && (
          <Type variant="detail" tone="muted">
            {detail}
          </Type>
        )}
      </View>
      {Boolean(value) && (
        <Type variant="strong" style={styles.value}>
          {value}
        </Type>
      )}
      {trailing === undefined ? chevron : trailing}
    </Frame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xs },
  words: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});

export default ListRow;
