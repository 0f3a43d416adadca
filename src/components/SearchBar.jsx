import {useTranslation} from 'react-i18next';
import IconButton from './IconButton.jsx';
import Input from './Input.jsx';

const SearchBar = ({value, onChangeText, label}) => {
  const {t} = useTranslation();
  const name = label ?? t('common.search');
  return (
    <Input
      hideLabel
      label={name}
      placeholder={name}
      icon="search"
      autoCapitalize="none"
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
    />
  );
};

export default SearchBar;
