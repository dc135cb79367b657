import { useController } from 'react-hook-form';
import Field from './Field';

/** Ties a control to one field of a form. `as` is any control with `value`, `onChange` and `error`. */
export default function FormField({ form, name, as: Control = Field, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Control
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
