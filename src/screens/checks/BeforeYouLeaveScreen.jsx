import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Card,
  List,
  ListRow,
  Pill,
  Screen,
  Section,
  SheetModal,
  Skeleton,
} from '../../components/index.js';
import PointRow from '../../components/points/PointRow.jsx';
import {useLeftovers} from '../../hooks/checks/useLeftovers.js';
import {formatCount} from '../../utils/format.js';

// An item with no route lists its points first.
const ITEMS = [
  {key: 'closingCheck', icon: 'shield-checkmark', route: 'CheckShot'},
  {key: 'toRepeat', icon: 'repeat'},
  {key: 'unchecked', icon: 'shield'},
  {key: 'control', icon: 'triangle'},
  {key: 'notFixed', icon: 'warning'},
  {key: 'otherRules', icon: 'speedometer'},
  {key: 'openTargets', icon: 'flag', route: 'StakeList'},
  {key: 'missingSections', icon: 'pulse', route: 'CrossSection'},
  {key: 'unsent', icon: 'cloud-upload', route: 'Sync'},
];

const Checklist = ({leftovers, onOpen}) => {
  const {t} = useTranslation();
  const countOf = ({key}) =>
    Array.isArray(leftovers[key]) ? leftovers[key].length : leftovers[key];
  const open = ITEMS.filter((item) => countOf(item) > 0);
  const clear = ITEMS.filter((item) => countOf(item) === 0);
  return (
    <>
      {open.length === 0 ? (
        <Banner tone="success" title={t('leave.clearTitle')} message={t('leave.clearMessage')} />
      ) : (
        <Section title={t('leave.open')}>
          <Card flush>
            {open.map((item) => (
              <ListRow
                key={item.key}
                icon={item.icon}
                tone="warning"
                title={t(`leave.items.${item.key}.open`)}
                subtitle={t(`leave.items.${item.key}.advice`)}
                trailing={<Pill tone="warning" label={formatCount(countOf(item))} />}
                onPress={() => onOpen(item)}
              />
            ))}
          </Card>
        </Section>
      )}
      {clear.length > 0 ? (
        <Section title={t('leave.clear')}>
          <Card flush>
            {clear.map(({key}) => (
              <ListRow key={key} icon="checkmark" title={t(`leave.items.${key}.clear`)} />
            ))}
          </Card>
        </Section>
      ) : null}
    </>
  );
};

const BeforeYouLeaveScreen = ({navigation}) => {
  const {t} = useTranslation();
  const leftovers = useLeftovers();
  const [listed, setListed] = useState(null);

  const handleOpen = ({key, route}) => (route ? navigation.navigate(route) : setListed(key));

  const handlePoint = ({id, name}) => {
    setListed(null);
    if (listed === 'control') navigation.navigate('Control', {name});
    else navigation.navigate('Point', {pointId: id});
  };

  return (
    <Screen title={t('job.leave')}>
      {leftovers ? <Checklist leftovers={leftovers} onOpen={handleOpen} /> : <Skeleton />}
      {listed ? (
        <SheetModal tall title={t(`leave.items.${listed}.open`)} onClose={() => setListed(null)}>
          <List
            items={leftovers[listed]}
            renderRow={(point) => <PointRow point={point} onPress={() => handlePoint(point)} />}
          />
        </SheetModal>
      ) : null}
    </Screen>
  );
};

export default BeforeYouLeaveScreen;
