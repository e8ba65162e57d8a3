import { useController } from 'react-hook-form';
import { TextField } from '../../atoms/TextField/TextField';

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export function FormField({ control, name, rules, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}
