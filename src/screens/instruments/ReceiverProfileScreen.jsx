import {useTranslation} from 'react-i18next';
import {
  ChipGroup,
  Field,
  FormScreen,
  NumberField,
  Select,
  TextField,
} from '../../components/index.js';
import {useReceiver} from '../../hooks/instruments/useInstruments.js';
import {useReceiverProfileForm} from '../../hooks/instruments/useReceiverProfileForm.js';
import {COMMAND_SETS, RATES_HZ} from '../../instruments/gnss/commandSets.js';
import {optionsOf} from '../../utils/options.js';

const RATES = RATES_HZ.map((value) => ({value, label: `${value} Hz`}));

const CommandFields = ({commandSet}) => {
  const {t} = useTranslation();
  if (commandSet === 'none') return null;
  if (commandSet === 'custom') {
    return (
      <TextField
        multiline
        name="customCommands"
        label={t('receiver.commands')}
        hint={t('receiver.commandsHint')}
        autoCapitalize="none"
      />
    );
  }
  const ports = COMMAND_SETS[commandSet].ports?.map((port) => ({value: port, label: port}));
  return (
    <>
      {ports ? (
        <Field
          as={ChipGroup}
          name="port"
          label={t('receiver.port')}
          hint={t('receiver.portHint')}
          options={ports}
        />
      ) : null}
      <Field as={ChipGroup} name="rateHz" label={t('receiver.rate')} options={RATES} />
      <NumberField name="elevationMaskDeg" label={t('receiver.mask')} unit="°" />
    </>
  );
};

const ReceiverProfileScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {form, chooseCommandSet} = useReceiverProfileForm(useReceiver().profile, navigation.goBack);
  const {atTip, commandSet} = form.values;

  const places = [
    {value: false, label: t('receiver.antenna')},
    {value: true, label: t('receiver.tip')},
  ];
  const commandSets = optionsOf(t, 'receiver.commandSet', Object.keys(COMMAND_SETS));

  return (
    <FormScreen form={form} title={t('receiver.title')}>
      <TextField name="name" label={t('common.name')} hint={t('receiver.nameHint')} />
      <Field
        as={ChipGroup}
        name="atTip"
        label={t('receiver.reports')}
        hint={t(atTip ? 'receiver.tipHint' : 'receiver.antennaHint')}
        options={places}
      />
      {atTip ? null : (
        <NumberField
          name="antennaOffsetM"
          label={t('receiver.offset')}
          hint={t('receiver.offsetHint')}
          unit="m"
        />
      )}
      <Select
        label={t('receiver.setUp')}
        hint={t('receiver.setUpHint')}
        options={commandSets}
        value={commandSet}
        onChange={chooseCommandSet}
      />
      <CommandFields commandSet={commandSet} />
    </FormScreen>
  );
};

export default ReceiverProfileScreen;
