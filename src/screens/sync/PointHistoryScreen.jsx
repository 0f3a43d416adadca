import {useTranslation} from 'react-i18next';
import {Hint, Screen, Skeleton} from '../../components/index.js';
import VersionCard from '../../components/sync/VersionCard.jsx';
import {usePointHistory} from '../../hooks/sync/usePointHistory.js';

const Versions = ({current, earlier, restore}) => {
  const {t} = useTranslation();
  const restoreHint = restore ? 'pointHistory.hint' : 'store.notYours';
  return (
    <>
      <VersionCard
        label={t(current.deleted ? 'conflict.deleted' : 'pointHistory.current')}
        version={current}
        current={current}
        onRestore={current.deleted ? restore : null}
      />
      {earlier.map((version) => (
        <VersionCard
          key={`${version.updatedBy} ${version.updatedAt}`}
          label={t(`pointHistory.cause.${version.cause}`)}
          version={version}
          current={current}
          onRestore={restore}
        />
      ))}
      <Hint align="center">{t(earlier.length > 0 ? restoreHint : 'pointHistory.none')}</Hint>
    </>
  );
};

const PointHistoryScreen = ({route}) => {
  const {t} = useTranslation();
  const history = usePointHistory(route.params.pointId);
  return (
    <Screen title={t('point.history')} subtitle={history.current?.name}>
      {history.current ? <Versions {...history} /> : <Skeleton />}
    </Screen>
  );
};

export default PointHistoryScreen;
