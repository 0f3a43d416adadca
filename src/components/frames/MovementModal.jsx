import {useTranslation} from 'react-i18next';
import {needsLocalization} from '../../survey/frame/index.js';
import {formatCount, formatLength, formatMetres} from '../../utils/format.js';
import {Banner, Button, ChipGroup, Figure, Row, SheetModal, Table, Text} from '../index.js';

const Consequences = ({frame, movement: {gained, lost}}) => {
  const {t} = useTranslation();
  const counted = [
    ['amend.losePosition', lost.position, 'danger'],
    ['amend.loseElevation', lost.elev, 'warning'],
    ['amend.gainPosition', gained.position, 'success'],
    ['amend.gainElevation', gained.elev, 'success'],
  ];
  return (
    <>
      {counted
        .filter(([, count]) => count > 0)
        .map(([key, count, tone]) => (
          <Banner key={key} tone={tone} message={t(key, {count})} />
        ))}
      {needsLocalization(frame) && !frame.site ? (
        <Banner tone="warning" message={t('amend.besselIsRough')} />
      ) : null}
    </>
  );
};

/** Shows the plan under `review` from `useAmendment`, if there is one, and takes the answer. */
const MovementModal = ({review}) => {
  const {t} = useTranslation();
  if (!review) return null;
  const {title, plan, options, answer} = review;
  const {moved, total, mostInPlanM, mostInHeightM, farthest} = plan.movement;
  const columns = [
    {title: t('amend.point'), text: (row) => row.name, flex: 0.7},
    {title: t('coordinate.dN'), text: (row) => formatMetres(row.dN), flex: 1.3},
    {title: t('coordinate.dE'), text: (row) => formatMetres(row.dE), flex: 1.2},
    {title: t('coordinate.dH'), text: (row) => formatMetres(row.dH), flex: 0.8},
  ];
  return (
    <SheetModal
      title={title}
      onClose={() => answer(null)}
      footer={
        <Row equal>
          <Button variant="secondary" title={t('common.cancel')} onPress={() => answer(null)} />
          <Button title={t('common.apply')} onPress={() => answer(true)} />
        </Row>
      }>
      {plan.canKeepTyped ? (
        <ChipGroup
          label={t('amend.typed')}
          hint={t(options.keepTyped ? 'amend.keepHint' : 'amend.convertHint')}
          value={Boolean(options.keepTyped)}
          options={[
            {value: false, label: t('amend.convert')},
            {value: true, label: t('amend.keep')},
          ]}
          onChange={(keepTyped) => answer({keepTyped})}
        />
      ) : null}
      <Text variant="strong">
        {moved > 0
          ? t('amend.moved', {moved: formatCount(moved), count: total})
          : t('amend.nothingMoves')}
      </Text>
      <Consequences {...plan} />
      {moved > 0 ? (
        <>
          <Row equal>
            <Figure label={t('amend.mostInPlan')} value={formatLength(mostInPlanM)} />
            <Figure label={t('amend.mostInHeight')} value={formatLength(mostInHeightM)} />
          </Row>
          <Table label={t('amend.farthest')} columns={columns} rows={farthest} />
        </>
      ) : null}
    </SheetModal>
  );
};

export default MovementModal;
