import {object} from 'yup';
import {useCloudForm} from '../../hooks/useCloudForm.js';
import FormModal from './FormModal.jsx';
import FormRefusal from './FormRefusal.jsx';
import TextField from './TextField.jsx';

/** A sheet that edits one text `value`, checked by the yup schema `input`. */
const SingleFieldModal = ({title, value, input, onSave, onClose, ...field}) => {
  const form = useCloudForm({
    schema: object({text: input}),
    initialValues: {text: value},
    onSubmit: async ({text}) => {
      if (text !== value) await onSave(text);
      onClose();
    },
  });
  return (
    <FormModal form={form} title={title} onClose={onClose}>
      <TextField
        autoFocus
        name="text"
        enterKeyHint="done"
        onSubmitEditing={() => form.submitForm()}
        {...field}
      />
      <FormRefusal />
    </FormModal>
  );
};

export default SingleFieldModal;
