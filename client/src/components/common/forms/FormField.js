import { useController } from 'react-hook-form';
import { TextField } from './TextField.js';

/** A `TextField` bound to the field `name` of a react-hook-form `control`. */
export function FormField({ control, name, onChangeText, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
