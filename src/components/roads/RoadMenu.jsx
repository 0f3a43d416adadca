import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAlignments} from '../../hooks/roads/useAlignments.js';
import {keyPointsOf} from '../../survey/roads/pegs.js';
import {MenuModal, OptionsModal} from '../index.js';
import NotationModal from './NotationModal.jsx';
import PegModal from './PegModal.jsx';

const KeyPointsModal = ({peg, onClose}) => {
  const {t} = useTranslation();
  const options = keyPointsOf(peg.road).map(({station, kind}) => ({
    value: station,
    label: `${kind} ${peg.labelOf(station)}`,
    detail: t(`road.key.${kind}`),
  }));
  return (
    <OptionsModal
      title={t('road.keyPoints')}
      options={options}
      value={peg.station}
      onChange={(station) => peg.change({station})}
      onClose={onClose}
    />
  );
};

/**
 * The menu that road stakeout and cross-sections share, and its sheets. `modal` is the screen's
 * `useModal()`, and `items` are its own entries.
 */
const RoadMenu = ({title, peg, items = [], modal}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {alignments, alignment, choose} = useAlignments();
  const {shown, opener, close: onClose} = modal;

  if (shown === 'peg') return <PegModal peg={peg} onClose={onClose} />;
  if (shown === 'keyPoints') return <KeyPointsModal peg={peg} onClose={onClose} />;
  if (shown === 'notation') return <NotationModal onClose={onClose} />;
  if (shown === 'alignment') {
    const options = alignments.map(({id, name}) => ({value: id, label: name}));
    return (
      <OptionsModal
        title={t('alignment.one')}
        options={options}
        value={alignment?.id}
        onChange={choose}
        onClose={onClose}
      />
    );
  }
  if (shown !== 'menu') return null;

  const goToNearest = () => peg.change({station: peg.nearest() ?? peg.station});
  const menu = [
    peg.nearest() && {icon: 'locate', label: t('road.nearestStation'), onPress: goToNearest},
    {icon: 'git-commit', label: t('road.goToKeyPoint'), onPress: opener('keyPoints')},
    ...items,
    {icon: 'text', label: t('road.notation'), onPress: opener('notation')},
    alignments.length > 1 && {
      icon: 'swap-horizontal',
      label: t('alignment.switch'),
      onPress: opener('alignment'),
    },
    {
      icon: 'create',
      label: t('alignment.manage'),
      onPress: () => navigation.navigate('Alignments'),
    },
  ];
  return <MenuModal title={title} items={menu} onClose={onClose} />;
};

export default RoadMenu;
