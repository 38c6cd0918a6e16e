import { PASSWORD_MIN_CHARACTERS } from '@grassline/rules/accounts';
import { useState } from 'react';
import BoundField from '../ui/BoundField.jsx';
import IconButton from '../ui/IconButton.jsx';

const NEW_PASSWORD = {
  autoComplete: 'new-password',
  passwordRules: `minlength: ${PASSWORD_MIN_CHARACTERS};`,
  hint: `At least ${PASSWORD_MIN_CHARACTERS} characters`,
};

/** @param {{ isNew?: boolean }} props - a new one invites a password manager to make it up */
const PasswordField = ({ label = 'Password', isNew = false, ...rest }) => {
  const [isShown, setIsShown] = useState(false);
  return (
    <BoundField
      name="password"
      label={label}
      icon="lock-closed-outline"
      secureTextEntry={!isShown}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={`${isShown ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          tone="muted"
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...(isNew && NEW_PASSWORD)}
      {...rest}
    />
  );
};

export default PasswordField;
