import BoundField from '../ui/BoundField.jsx';

/** A form's `email`, marked so that password managers take it for the account's name. */
const EmailField = (props) => (
  <BoundField
    name="email"
    label="Email"
    icon="mail-outline"
    inputMode="email"
    autoComplete="username"
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="next"
    submitBehavior="submit"
    blurOnSubmit={false}
    {...props}
  />
);

export default EmailField;
