import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';

/** Calls `onChange` with a copy of the form's values after each edit by the user. */
export function useFormChangeListener<Values extends FieldValues>(
  subscribe: UseFormSubscribe<Values>,
  onChange: (values: Values) => void,
): void {
  const notifyChange = useEffectEvent(onChange);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) => {
          if (type === 'change') notifyChange({ ...values });
        },
      }),
    [subscribe],
  );
}
