import { useForm } from 'react-hook-form';
import { mixed, object } from 'yup';
import { explain } from '@api/ApiError';
import { serverNow } from '@store/settings';

const mapReaders = (readers, map) =>
  Object.fromEntries(Object.entries(readers).map(([name, read]) => [name, map(read, name)]));

const ruleOf = read =>
  mixed()
    .nullable()
    .test((typed, { createError }) => {
      try {
        read(typed, serverNow());
        return true;
      } catch (error) {
        return createError({ message: () => explain(error) });
      }
    });

const resolverOf = schema => typed =>
  schema.validate(typed, { abortEarly: false }).then(
    values => ({ values, errors: {} }),
    ({ inner }) => ({
      values: {},
      errors: Object.fromEntries(
        inner.map(({ path, message }) => [path, { type: 'read', message }]),
      ),
    }),
  );

/**
 * A form whose fields are checked by the readers that the server uses too, as in
 * `useReadForm({ phone: readPhone }, { phone: '' })`. `submit(handler)` hands over what they read.
 */
export function useReadForm(readers, defaultValues) {
  const form = useForm({
    defaultValues,
    resolver: resolverOf(object(mapReaders(readers, ruleOf))),
  });
  const submit = handler =>
    form.handleSubmit(typed =>
      handler(mapReaders(readers, (read, name) => read(typed[name], serverNow()))),
    );
  return { ...form, submit };
}
