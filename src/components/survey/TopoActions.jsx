import {useTranslation} from 'react-i18next';
import {layoutStyles} from '../../css/layoutStyles.js';
import CodeGrid from '../codes/CodeGrid.jsx';
import LineTools from '../codes/LineTools.jsx';
import {IconButton, Row} from '../index.js';
import MeasureButton from './MeasureButton.jsx';

/** What lies under the thumb in a topo survey: Measure, or the grid of codes. */
const TopoActions = ({survey: {shot, series, coding, last, measure, undo}, grid, onChooseCode}) => {
  const {t} = useTranslation();
  const unnamed = !series.name.trim();
  const undoButton = (
    <IconButton
      large={!grid}
      variant="filled"
      icon="arrow-undo"
      label={t('survey.undoLast')}
      disabled={!last || shot.measuring}
      onPress={undo}
    />
  );

  if (grid) {
    return (
      <>
        <LineTools coding={coding} leading={undoButton} />
        <CodeGrid
          shot={shot}
          current={coding.code}
          disabled={unnamed}
          onMeasure={measure}
          onChoose={onChooseCode}
        />
      </>
    );
  }

  return (
    <>
      {coding.drawsLines ? <LineTools coding={coding} /> : null}
      <Row>
        {undoButton}
        <MeasureButton shot={shot} disabled={unnamed} style={layoutStyles.grow} onPress={measure} />
        <IconButton
          large
          variant="filled"
          icon="pricetags"
          label={t('codes.choose')}
          onPress={onChooseCode}
        />
      </Row>
    </>
  );
};

export default TopoActions;
