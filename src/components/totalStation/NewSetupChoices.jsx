import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext.jsx';
import {useTotalStation} from '../../hooks/totalStation/useTotalStation.js';
import {useAction} from '../../hooks/useAction.js';
import {useJob} from '../../hooks/useJob.js';
import {KEYED} from '../../instruments/totalStation/protocols.js';
import {Card, ListRow, Section} from '../index.js';

const METHOD_ICONS = {known: 'location', resection: 'git-network'};
const FIRST_NAME = 'ST1';

/** The ways to set up or, until there is an instrument, the ways to get readings. */
const NewSetupChoices = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {instruments, points, prefs} = useServices();
  const {job} = useJob();
  const {online} = useTotalStation('online');
  const [withTotalStation] = useAction(async (proceed) => {
    await instruments.setActive('ts');
    await proceed();
  });

  const methods = Object.entries(METHOD_ICONS).map(([method, icon]) => ({
    icon,
    title: t(`setup.methods.${method}`),
    subtitle: t(`setup.methodHints.${method}`),
    proceed: async () =>
      navigation.navigate('NewSetup', {method, name: await points.freeName(job.id, FIRST_NAME)}),
  }));

  const sources = [
    {
      icon: 'bluetooth',
      title: t('setup.connect'),
      subtitle: t('setup.connectHint'),
      proceed: () => navigation.navigate('Instrument'),
    },
    {
      icon: 'keypad',
      title: t('ts.protocols.keyed'),
      subtitle: t('ts.protocolHint.keyed'),
      proceed: () => prefs.set({tsProtocol: KEYED}),
    },
  ];

  return (
    <Section title={t('setup.new')}>
      <Card flush>
        {(online ? methods : sources).map(({proceed, ...row}) => (
          <ListRow key={row.icon} {...row} onPress={() => withTotalStation(proceed)} />
        ))}
      </Card>
    </Section>
  );
};

export default NewSetupChoices;
