import {useQuery} from '@tanstack/react-query';
import {useId, useState} from 'react';
import {useServices} from '../../context/ServicesContext.jsx';
import {USUAL_PORT} from '../../instruments/ntrip/presets.js';
import {Problem} from '../../survey/problem.js';
import {casterSchema} from '../../utils/instrumentInputs.js';
import {useAction} from '../useAction.js';
import {useForm} from '../useForm.js';

const BLANK = {
  host: '',
  port: USUAL_PORT,
  mountpoint: '',
  username: '',
  password: '',
  version: 2,
  tls: false,
};

const valuesOf = ({id, ...caster}) => {
  const values = {...BLANK, ...caster};
  return {...values, port: String(values.port)};
};

const casterOf = (values) => ({...values, port: Number(values.port)});

const withPassword = async (casters, profile) => ({
  ...profile,
  password: await casters.passwordOf(profile.id),
});

/** The last caster, with its password where the keystore gives it. Undefined while loading. */
export const useLastCaster = () => {
  const {casters} = useServices();
  const [last = {}] = casters.list();
  const {data, isError} = useQuery({
    queryKey: ['lastCaster', useId()],
    queryFn: () => (last.id ? withPassword(casters, last) : last),
    staleTime: Infinity,
    gcTime: 0,
  });
  return isError ? last : data;
};

export const useCasterForm = (initial) => {
  const {casters, corrections} = useServices();
  const [mountpoints, setMountpoints] = useState(null);

  const form = useForm({
    schema: casterSchema,
    initialValues: valuesOf(initial),
    onSubmit: async (values, {resetForm}) => {
      await corrections.connect(casterOf(values));
      resetForm({values});
    },
  });

  const [fetchMountpoints, fetching] = useAction(async () => {
    const {host, port, username} = await form.setTouched({host: true, port: true, username: true});
    if (host || port || username) return;
    const found = await casters.mountpoints(casterOf(casterSchema.cast(form.values)));
    if (found.length === 0) throw new Problem('ntrip.emptyTable');
    setMountpoints(found);
  });

  const [loadSaved] = useAction(async (profile) =>
    form.resetForm({values: valuesOf(await withPassword(casters, profile))}),
  );

  return {
    form,
    mountpoints,
    fetching,
    fetchMountpoints,
    closeMountpoints: () => setMountpoints(null),
    loadSaved,
    // The login is cleared too, so that one operator's password never goes to another.
    loadPreset: (preset) => form.resetForm({values: valuesOf(preset)}),
  };
};
