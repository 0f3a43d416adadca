import {useForm} from './useForm.js';

/** A `useForm` whose failure stays in the form, where `FormRefusal` shows it beside the fields. */
export const useCloudForm = ({onSubmit, ...options}) =>
  useForm({
    ...options,
    onSubmit: async (values, {setStatus}) => {
      setStatus(undefined);
      try {
        await onSubmit(values);
      } catch (refusal) {
        setStatus({refusal});
      }
    },
  });
