import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext.jsx';
import {useDeviceQuery} from '../../hooks/useDeviceQuery.js';
import {crsLabel} from '../../utils/describeCrs.js';
import {joinParts} from '../../utils/format.js';
import {EmptyState, OptionsModal, SheetModal} from '../index.js';

/** Takes the pairs of another job that is localized. */
const ReuseLocalizationModal = ({jobId, onChoose, onClose}) => {
  const {t} = useTranslation();
  const {jobs} = useServices();
  const {data} = useDeviceQuery(['localizedJobs'], jobs.listLocalized);
  if (!data) return null;

  const others = data.filter(({id}) => id !== jobId);
  const title = t('localization.reuse');
  if (others.length === 0) {
    return (
      <SheetModal title={title} onClose={onClose}>
        <EmptyState icon="copy" tone="muted" title={t('localization.noneToReuse')} />
      </SheetModal>
    );
  }
  const options = others.map(({id, name, crsId, localization}) => ({
    value: id,
    label: name,
    detail: joinParts(
      t('localization.pairCount', {count: localization.pairs.length}),
      crsLabel(t, localization.site ? null : crsId),
    ),
  }));
  const handleChange = (id) => onChoose(others.find((job) => job.id === id).localization);
  return <OptionsModal title={title} options={options} onChange={handleChange} onClose={onClose} />;
};

export default ReuseLocalizationModal;
