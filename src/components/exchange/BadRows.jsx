import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, List, ListRow, SheetModal} from '../index.js';

const keyOf = (_problem, index) => String(index);

/** The lines of a file that give no point, each with its reason. */
const BadRows = ({problems}) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  if (problems.length === 0) return null;

  const title = t('badRow.title', {count: problems.length});
  const describe = ({line, key, params}) => ({
    title: t('badRow.line', {line}),
    subtitle: t(key, params),
  });
  const first = describe(problems[0]);
  return (
    <>
      <Banner
        tone="warning"
        title={title}
        message={`${first.title}: ${first.subtitle}`}
        action={problems.length > 1 && {label: t('badRow.showAll'), onPress: () => setOpen(true)}}
      />
      {open ? (
        <SheetModal tall title={title} onClose={() => setOpen(false)}>
          <List
            items={problems}
            keyOf={keyOf}
            renderRow={(problem) => <ListRow {...describe(problem)} />}
          />
        </SheetModal>
      ) : null}
    </>
  );
};

export default BadRows;
