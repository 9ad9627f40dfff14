import { createContext, useContext, useEffect } from 'react';
import { useForm } from 'react-hook-form';

export const DirtyListenerContext = createContext(null);

/** react-hook-form's `useForm` inside a `FormSheet`, which then knows when input is unsaved. */
export function useSheetForm(options) {
  const form = useForm(options);
  const onDirtyChange = useContext(DirtyListenerContext);
  const { isDirty } = form.formState;

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  return form;
}
