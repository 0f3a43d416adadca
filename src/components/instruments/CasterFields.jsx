import {useTranslation} from 'react-i18next';
import {formatDistance, joinParts} from '../../utils/format.js';
import {
  Button,
  Card,
  ChipGroup,
  Field,
  OptionsModal,
  PasswordField,
  SwitchRow,
  TextField,
} from '../index.js';
import AddressFields from './AddressFields.jsx';

const VERSIONS = [2, 1].map((value) => ({value, label: `NTRIP ${value}`}));

const optionOf = (t, {name, identifier, format, network, distanceM}) => ({
  value: name,
  label: name,
  detail: joinParts(
    network ? t('corrections.network') : formatDistance(distanceM),
    format,
    identifier,
  ),
});

/** The fields of `useCasterForm`, which is what `caster` is. */
const CasterFields = ({caster}) => {
  const {t} = useTranslation();
  const {form, mountpoints, fetching, fetchMountpoints, closeMountpoints} = caster;

  return (
    <>
      <AddressFields />
      <TextField
        name="username"
        label={t('corrections.username')}
        icon="person-outline"
        autoCapitalize="none"
        autoComplete="off"
      />
      <PasswordField submits={false} autoComplete="off" />
      <TextField
        name="mountpoint"
        label={t('corrections.mountpoint')}
        icon="radio-outline"
        autoCapitalize="none"
      />
      <Button
        variant="tinted"
        icon="list"
        title={t('corrections.getMountpoints')}
        busy={fetching}
        onPress={fetchMountpoints}
      />
      <Field
        as={ChipGroup}
        name="version"
        label={t('corrections.version')}
        hint={t('corrections.versionHint')}
        options={VERSIONS}
      />
      <Card flush>
        <Field
          as={SwitchRow}
          name="tls"
          icon="shield-checkmark"
          title={t('corrections.tls')}
          subtitle={t('corrections.tlsHint')}
        />
      </Card>
      {mountpoints ? (
        <OptionsModal
          title={t('corrections.mountpoints')}
          options={mountpoints.map((mountpoint) => optionOf(t, mountpoint))}
          value={form.values.mountpoint}
          onChange={(name) => form.setFieldValue('mountpoint', name)}
          onClose={closeMountpoints}
        />
      ) : null}
    </>
  );
};

export default CasterFields;
