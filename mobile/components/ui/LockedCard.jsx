import Card from './Card.jsx';
import Tag from './Tag.jsx';
import TapButton from './TapButton.jsx';
import Type from './Type.jsx';

/**
 * Stands where a Pro panel would be. Its children are a taste of what is behind the lock.
 * @param {{ title: string, text: string, onUnlock: () => void }} props
 */
const LockedCard = ({ title, text, onUnlock, children }) => (
  <Card title={title} aside={<Tag label="Pro" icon="lock-closed" tone="link" />}>
    {children}
    <Type tone="muted">{text}</Type>
    <TapButton
      variant="tinted"
      icon="lock-open-outline"
      label="Unlock with Pro"
      aria-label={`Unlock with Pro: ${title}`}
      onPress={() => onUnlock()}
    />
  </Card>
);

export default LockedCard;
