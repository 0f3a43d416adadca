import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useAlignmentTable} from '../../hooks/roads/useAlignmentTable.js';
import {useForm} from '../../hooks/useForm.js';
import {
  Button,
  FormModal,
  Hint,
  IconButton,
  List,
  ListRow,
  NumberField,
  Row,
  SheetModal,
  Toolbar,
} from '../index.js';
import StationField from './StationField.jsx';

const RowModal = ({title, lines, values, toRow, onSave, onClose}) => {
  const {t} = useTranslation();
  const byName = (valueOf) =>
    Object.fromEntries(lines.flat().map((field) => [field.name, valueOf(field)]));
  const form = useForm({
    schema: object(byName(({rule}) => rule)),
    initialValues: byName(({name}) => values?.[name] ?? ''),
    onSubmit: (typed) => {
      onSave(toRow(typed));
      onClose();
    },
  });
  const renderField = ({name, label, unit, station}) => {
    const Input = station ? StationField : NumberField;
    return <Input key={name} name={name} label={t(label)} unit={unit} />;
  };
  return (
    <FormModal form={form} title={title} submitLabel={t('common.apply')} onClose={onClose}>
      {lines.map((fields) => (
        <Row key={fields[0].name} equal>
          {fields.map(renderField)}
        </Row>
      ))}
    </FormModal>
  );
};

/** Edits one `table` of an alignment: `ips`, `profile`, `crossFalls` or `equations`. */
const AlignmentTableModal = ({table, alignment, editable, onChange, onClose}) => {
  const {t} = useTranslation();
  const {items, end, describe, form, put, remove, importRows} = useAlignmentTable(
    table,
    alignment,
    onChange,
  );
  const [edited, setEdited] = useState(null);
  const title = t(`alignment.table.${table}`);

  const renderRow = (item) => {
    const words = describe(item.row, item.index);
    if (!editable) return <ListRow {...words} />;
    const name = words.title;
    const tools = (
      <>
        {table === 'ips' ? (
          <IconButton
            icon="add"
            label={t('alignment.insertRow', {name})}
            onPress={() => setEdited({index: item.index})}
          />
        ) : null}
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('alignment.removeRow', {name})}
          onPress={() => remove(item)}
        />
      </>
    );
    return <ListRow {...words} accessory={tools} onPress={() => setEdited(item)} />;
  };
  const header = editable ? (
    <Toolbar>
      <Hint>{t(`alignment.tableHint.${table}`)}</Hint>
      {importRows ? (
        <Button
          variant="tinted"
          icon="document-text"
          title={t('alignment.importRows')}
          onPress={importRows}
        />
      ) : null}
    </Toolbar>
  ) : null;
  const footer = editable && (
    <Row equal>
      <Button variant="secondary" title={t('common.done')} onPress={onClose} />
      <Button icon="add" title={t('alignment.addRow')} onPress={() => setEdited(end)} />
    </Row>
  );
  return (
    <SheetModal tall title={title} footer={footer} onClose={onClose}>
      <List items={items} header={header} renderRow={renderRow} />
      {edited ? (
        <RowModal
          title={title}
          {...form(edited.row)}
          onSave={(row) => put(edited, row)}
          onClose={() => setEdited(null)}
        />
      ) : null}
    </SheetModal>
  );
};

export default AlignmentTableModal;
