import {useServices} from '../../context/ServicesContext.jsx';
import {COMMAND_SETS} from '../../instruments/gnss/commandSets.js';
import {receiverProfileSchema} from '../../utils/instrumentInputs.js';
import {useForm} from '../useForm.js';

export const useReceiverProfileForm = (profile, onSaved) => {
  const {receiver} = useServices();

  const form = useForm({
    schema: receiverProfileSchema,
    initialValues: {
      ...profile,
      antennaOffsetM: profile.antennaOffsetM ?? '',
      elevationMaskDeg: String(profile.elevationMaskDeg),
    },
    onSubmit: async (values) => {
      await receiver.saveProfile({...values, elevationMaskDeg: Number(values.elevationMaskDeg)});
      onSaved();
    },
  });

  /** A field that the choice hides must not keep an error that nobody can see. */
  const chooseCommandSet = (commandSet) => {
    const valid = (name) => (form.errors[name] ? form.initialValues : form.values)[name];
    form.setValues({
      ...form.values,
      commandSet,
      port: COMMAND_SETS[commandSet].ports?.[0] ?? null,
      elevationMaskDeg: valid('elevationMaskDeg'),
      customCommands: valid('customCommands'),
    });
  };

  return {form, chooseCommandSet};
};
