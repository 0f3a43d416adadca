import ListRow from './ListRow.jsx';
import SheetModal from './SheetModal.jsx';

/** A sheet of `items: [{icon, tone, label, detail, onPress}]`; false entries are left out. */
const MenuModal = ({title, items, onClose}) => (
  <SheetModal flush title={title} onClose={onClose}>
    {items.filter(Boolean).map(({label, detail, onPress, ...item}) => (
      <ListRow
        key={label}
        title={label}
        subtitle={detail}
        chevron={false}
        onPress={() => {
          onClose();
          onPress();
        }}
        {...item}
      />
    ))}
  </SheetModal>
);

export default MenuModal;
