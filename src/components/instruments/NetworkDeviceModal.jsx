import {useTranslation} from 'react-i18next';
import {useForm} from '../../hooks/useForm.js';
import {usePreference} from '../../hooks/usePreference.js';
import {networkDeviceSchema} from '../../utils/instrumentInputs.js';
import {FormModal, Hint} from '../index.js';
import AddressFields from './AddressFields.jsx';

const NO_ADDRESS = {host: '', port: ''};

const NetworkDeviceModal = ({kind, onChoose, onClose}) => {
  const {t} = useTranslation();
  const [lastAddress, setLastAddress] = usePreference(`${kind}Address`, NO_ADDRESS);

  const form = useForm({
    schema: networkDeviceSchema,
    initialValues: lastAddress,
    onSubmit: ({host, port}) => {
      const name = `${host}:${port}`;
      setLastAddress({host, port});
      onClose();
      onChoose({id: name, name, transport: 'tcp', host, port: Number(port)});
    },
  });

  return (
    <FormModal
      form={form}
      title={t('link.transport.tcp')}
      submitLabel={t('link.connect')}
      onClose={onClose}>
      <Hint>{t('link.tcpHelp')}</Hint>
      <AddressFields />
    </FormModal>
  );
};

export default NetworkDeviceModal;
