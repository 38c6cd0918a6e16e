import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { useColors } from '../../hooks/useTheme.js';
import Icon from './Icon.jsx';
import Type from './Type.jsx';

const GROUNDS = {
  muted: 'chip',
  link: 'tint',
  success: 'successGround',
  warning: 'warningGround',
  error: 'errorGround',
};

/**
 * A word of status, such as "Passed" or "Sample".
 * @param {{ label: string, icon?: string, tone?: keyof GROUNDS }} props
 */
const Tag = ({ label, icon, tone = 'muted', style }) => (
  <View style={[styles.tag, { backgroundColor: useColors()[GROUNDS[tone]] }, style]}>
    {icon && <Icon name={icon} size={13} tone={tone} />}
    <Type variant="tag" tone={tone}>
      {label}
    </Type>
  </View>
);

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 3,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
});

export default Tag;
