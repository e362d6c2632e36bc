import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useAction } from './useAction.js';

/**
 * A form checked by one of the schemas in core/forms.js. `save.run(extra)` hands its values to `onValid`.
 * `runInstead` runs another action, such as a reset, whose failure shows in the same place.
 */
export function useSchemaForm(schema, defaultValues, onValid) {
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues });
  const action = useAction();
  const { isDirty, errors } = form.formState;
  const run = (extra) => action.run(form.handleSubmit((values) => onValid(values, extra)));
  return {
    ...form,
    isDirty,
    save: { ...action, run, invalid: Object.keys(errors).length > 0 },
    runInstead: action.run,
  };
}

/** A record's values as the text that its form starts with. */
export const asTyped = (record, names) =>
  Object.fromEntries(names.map((name) => [name, String(record?.[name] ?? '')]));
