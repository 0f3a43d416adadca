import {useTranslation} from 'react-i18next';
import {useOpenLines} from '../../hooks/codes/useCodes.js';
import {Button, EmptyState, ListRow, SheetModal} from '../index.js';
import CodeSwatch from './CodeSwatch.jsx';

const OpenLinesModal = ({coding, onClose}) => {
  const {t} = useTranslation();
  const lines = useOpenLines();
  const closing = (action) => () => {
    action();
    onClose();
  };

  return (
    <SheetModal flush title={t('lines.open')} onClose={onClose}>
      {lines.length === 0 ? (
        <EmptyState
          icon="analytics"
          title={t('lines.noneTitle')}
          message={t('lines.noneMessage')}
        />
      ) : null}
      {lines.map((line) => (
        <ListRow
          key={line.id}
          leading={<CodeSwatch entry={{type: 'line', colour: line.colour}} />}
          title={line.code}
          subtitle={t('lines.summary', {
            count: line.points.length,
            name: line.points[line.points.length - 1].name,
          })}
          onPress={closing(() => coding.setCode(line.code))}
          accessory={
            <Button
              variant="tinted"
              icon="add"
              title={t('lines.another')}
              aria-label={t('lines.anotherOf', {code: line.code})}
              onPress={closing(() => coding.takeAnotherLine(line))}
            />
          }
        />
      ))}
    </SheetModal>
  );
};

export default OpenLinesModal;
