import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useColors } from '../../hooks/useTheme.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Type from './Type.jsx';

const KINDS = {
  warning: {
    ground: 'warningGround',
    edge: 'warningEdge',
    tone: 'warning',
    icon: 'warning-outline',
  },
  error: { ground: 'errorGround', edge: 'error', tone: 'error', icon: 'alert-circle-outline' },
  success: {
    ground: 'successGround',
    edge: 'success',
    tone: 'success',
    icon: 'checkmark-circle-outline',
  },
  info: { ground: 'tint', edge: 'blue', tone: 'ink', icon: 'information-circle-outline' },
};

/**
 * A banner with a coloured edge.
 *
 * @param {object} props
 * @param {keyof KINDS} [props.kind]
 * @param {string} [props.lead] - bold words before the text
 * @param {string} [props.text]
 * @param {string} [props.icon]
 * @param {'alert' | 'status'} [props.role] - has it read out, as an error is anyway
 * @param {() => void} [props.onPress] - makes the whole banner a button
 */
const Notice = ({ kind = 'info', lead, text, icon, style, ...rest }) => {
  const colors = useColors();
  const { ground, edge, tone, icon: usualIcon } = KINDS[kind];
  const Frame = rest.onPress ? Tappable : View;
  const { role = kind === 'error' && !rest.onPress && 'alert' } = rest;
  useAnnouncement(role && [lead, text].join(' '));
  return (
    <Frame
      {...(role && { role })}
      style={[
        styles.notice,
        { backgroundColor: colors[ground], borderLeftColor: colors[edge] },
        style,
      ]}
      {...rest}
    >
      <Icon name={icon ?? usualIcon} tone={tone} />
      <Type variant="detail" tone={tone} style={styles.words}>
        {Boolean(lead) && (
          <Type variant="label" tone={tone}>
            {text ? `${lead} ` : lead}
          </Type>
        )}
        {text}
      </Type>
      {rest.onPress && <Icon name="chevron-forward" size={18} tone={tone} />}
    </Frame>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: 10,
    paddingHorizontal: SPACE.md,
    borderLeftWidth: 4,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1 },
});

export default Notice;
