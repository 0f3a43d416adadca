import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from './IconButton.jsx';
import MenuModal from './MenuModal.jsx';

/** The three dots of a row, and the menu of `items` about the thing of that `name`. */
const MenuButton = ({name, items}) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        tone="muted"
        label={t('common.optionsFor', {name})}
        onPress={() => setOpen(true)}
      />
      {open ? <MenuModal title={name} items={items} onClose={() => setOpen(false)} /> : null}
    </>
  );
};

export default MenuButton;
