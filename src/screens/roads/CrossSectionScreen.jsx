import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Row} from '../../components/index.js';
import PegStepper from '../../components/roads/PegStepper.jsx';
import RoadMenu from '../../components/roads/RoadMenu.jsx';
import SectionFigures from '../../components/roads/SectionFigures.jsx';
import SectionListModal from '../../components/roads/SectionListModal.jsx';
import {canPlot} from '../../components/roads/SectionPlot.jsx';
import SectionView from '../../components/roads/SectionView.jsx';
import WithAlignment from '../../components/roads/WithAlignment.jsx';
import MeasureButton from '../../components/survey/MeasureButton.jsx';
import ShotInputs from '../../components/survey/ShotInputs.jsx';
import SurveyLayout from '../../components/survey/SurveyLayout.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {useCrossSection} from '../../hooks/roads/useCrossSection.js';
import {useModal} from '../../hooks/useModal.js';

const CrossSection = ({title, alignment}) => {
  const {t} = useTranslation();
  const {peg, sections, rows, shot, busy, series, code, setCode, measure, undo} =
    useCrossSection(alignment);
  const modal = useModal();
  const [wantsPlot, setWantsPlot] = useState(true);
  const plotted = wantsPlot && canPlot(rows);

  return (
    <SurveyLayout
      title={title}
      subtitle={alignment.name}
      plan={
        <SectionView alignment={alignment} station={peg.station} rows={rows} plotted={plotted} />
      }
      actions={[
        {
          icon: 'list',
          label: t('crossSection.sections'),
          disabled: busy,
          onPress: modal.opener('sections'),
        },
        {
          icon: 'ellipsis-vertical',
          label: t('common.more'),
          disabled: busy,
          onPress: modal.opener('menu'),
        },
      ]}>
      <PegStepper
        peg={peg}
        label={t('crossSection.section')}
        disabled={busy}
        onEdit={modal.opener('peg')}
      />
      <SectionFigures alignment={alignment} peg={peg} />
      <ShotInputs
        name={series.name}
        onNameChange={series.setName}
        code={code}
        onCodeChange={setCode}
      />
      <Row>
        <IconButton
          large
          variant="filled"
          icon="arrow-undo"
          label={t('survey.undoLast')}
          disabled={!undo || busy}
          onPress={undo}
        />
        <MeasureButton
          shot={shot}
          disabled={!series.name.trim()}
          style={layoutStyles.grow}
          onPress={measure}
        />
        <IconButton
          large
          variant="filled"
          icon={plotted ? 'map-outline' : 'pulse'}
          label={t(plotted ? 'crossSection.showPlan' : 'crossSection.showPlot')}
          disabled={!canPlot(rows)}
          onPress={() => setWantsPlot(!plotted)}
        />
      </Row>
      <RoadMenu title={title} peg={peg} modal={modal} />
      {modal.shown === 'sections' ? (
        <SectionListModal
          alignment={alignment}
          peg={peg}
          sections={sections}
          onClose={modal.close}
        />
      ) : null}
    </SurveyLayout>
  );
};

const CrossSectionScreen = () => {
  const {t} = useTranslation();
  return <WithAlignment title={t('crossSection.title')} work={CrossSection} />;
};

export default CrossSectionScreen;
