import { SUGGESTION_COUNT, confirmedSpecies } from '@grassline/rules/identification';
import { ActivityIndicator, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles, useColors } from '../../hooks/useTheme.js';
import Icon from '../ui/Icon.jsx';
import Tag from '../ui/Tag.jsx';
import TapButton from '../ui/TapButton.jsx';
import Tappable from '../ui/Tappable.jsx';
import Type from '../ui/Type.jsx';
import SuggestionRow, { SUGGESTION_HEIGHT_PT } from './SuggestionRow.jsx';

const HEADS = {
  locked: {
    icon: 'lock-closed-outline',
    title: 'Photo ID is part of Pro',
    text: 'It suggests the species from your photo.',
  },
  identifying: { title: 'Identifying your fish…', text: 'You can keep filling in.' },
  suggested: {
    icon: 'sparkles-outline',
    title: 'Is it one of these?',
    text: 'Tap one to confirm.',
  },
  unsure: {
    icon: 'help-circle-outline',
    title: 'Not sure',
    text: 'Choose the species yourself. These came closest.',
  },
  failed: { icon: 'alert-circle-outline', title: 'No suggestions' },
};

const Head = ({ icon, title, text, children }) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.head}>
      {icon ? (
        <Icon name={icon} size={24} tone="link" />
      ) : (
        <ActivityIndicator aria-hidden color={colors.link} style={styles.spinner} />
      )}
      <View aria-live="polite" style={styles.words}>
        <Type variant="strong">{title}</Type>
        <Type variant="detail" tone="muted">
          {text}
        </Type>
      </View>
      {children}
    </View>
  );
};

/**
 * What photo ID makes of a catch's photo, from the lock to the top three.
 *
 * @param {object} props
 * @param {object} props.identification - from `useIdentification`
 * @param {?string} props.species - the form's present choice
 * @param {(fields: { species: string, species_source: string, ai_confidence: ?number }) => void} props.onConfirm
 * @param {() => void} props.onUnlock
 */
const SpeciesSuggestions = ({ identification, species, onConfirm, onUnlock }) => {
  const styles = useStyles();
  const { status, suggestions, reason, retry } = identification;
  if (status === 'idle') return null;
  if (status === 'locked') {
    return (
      <Tappable aria-label="Unlock photo ID with Pro" onPress={onUnlock} style={styles.panel}>
        <Head {...HEADS.locked}>
          <Icon name="chevron-forward" tone="muted" />
        </Head>
      </Tappable>
    );
  }

  return (
    <View style={styles.panel}>
      <Head text={reason} {...HEADS[status]}>
        {suggestions?.[0].is_sample && <Tag label="Sample" />}
        {status === 'failed' && (
          <TapButton variant="plain" label="Retry" aria-label="Retry photo ID" onPress={retry} />
        )}
      </Head>
      {/* These hold the rows' places, so that the form does not jump under a thumb. */}
      {status === 'identifying' &&
        Array.from({ length: SUGGESTION_COUNT }, (_, i) => <View key={i} style={styles.awaited} />)}
      {suggestions && (
        <View role="radiogroup" aria-label="Suggested species" style={styles.rows}>
          {suggestions.map((suggestion) => (
            <SuggestionRow
              key={suggestion.species}
              species={suggestion.species}
              confidence={suggestion.confidence}
              isChosen={suggestion.species === species}
              onPress={() => onConfirm(confirmedSpecies(suggestion, suggestions))}
            />
          ))}
        </View>
      )}
      {status !== 'failed' && (
        <Type variant="caption" tone="muted">
          Photo ID can be wrong. Be sure of a fish before you keep it.
        </Type>
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  panel: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.tint,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  spinner: { width: 24 },
  words: { flex: 1 },
  rows: { gap: SPACE.sm },
  awaited: {
    height: SUGGESTION_HEIGHT_PT,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    opacity: 0.6,
  },
}));

export default SpeciesSuggestions;
