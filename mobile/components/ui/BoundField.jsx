import { useController } from 'react-hook-form';
import TextField from './TextField.jsx';

/** A TextField bound to one field of a react-hook-form `control`. */
const BoundField = ({ control, name, ...rest }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
};

export default BoundField;
