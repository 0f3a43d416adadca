import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  List,
  ListRow,
  NoMatches,
  Screen,
  SearchBar,
  SheetModal,
  Text,
  Toolbar,
} from '../../components/index.js';
import release from '../../config/release.json';
import {useSearch} from '../../hooks/useSearch.js';

const nameOf = ({name}) => name;

const LicencesScreen = () => {
  const {t} = useTranslation();
  const {found, searchBar} = useSearch(release.packages);
  const [shown, setShown] = useState(null);
  return (
    <Screen scroll={false} title={t('about.licences')}>
      <Toolbar>
        <SearchBar {...searchBar} />
      </Toolbar>
      <List
        items={found}
        keyOf={nameOf}
        empty={<NoMatches />}
        renderRow={(item) => (
          <ListRow title={item.name} subtitle={item.licence} onPress={() => setShown(item)} />
        )}
      />
      {shown ? (
        <SheetModal title={shown.name} onClose={() => setShown(null)}>
          <Text variant="strong">{shown.licence}</Text>
          <Text variant="small">
            {shown.paragraphs.map((index) => release.paragraphs[index]).join('\n\n') ||
              t('about.noLicenceText')}
          </Text>
        </SheetModal>
      ) : null}
    </Screen>
  );
};

export default LicencesScreen;
