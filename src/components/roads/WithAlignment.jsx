import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAlignments} from '../../hooks/roads/useAlignments.js';
import {EmptyState, Screen, Skeleton} from '../index.js';

/** Renders `Work` with the chosen `alignment`, or leads to adding one. */
const WithAlignment = ({title, work: Work}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {alignment, loaded} = useAlignments();
  if (alignment) return <Work key={alignment.id} title={title} alignment={alignment} />;
  const action = {
    label: t('alignment.add'),
    icon: 'add',
    onPress: () => navigation.navigate('Alignments', {adding: true}),
  };
  return (
    <Screen title={title}>
      {loaded ? (
        <EmptyState
          icon="trail-sign"
          title={t('alignment.emptyTitle')}
          message={t('alignment.emptyMessage')}
          action={action}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
};

export default WithAlignment;
