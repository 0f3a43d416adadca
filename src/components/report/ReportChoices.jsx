import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGES} from '../../config/i18n.js';
import {REPORT_LANGUAGES} from '../../survey/records/report.js';
import {describeJobs} from '../../utils/describeReport.js';
import {toggled} from '../../utils/options.js';
import {Button, PickerButton, Row, Select, SheetModal, SwitchRow} from '../index.js';

const LANGUAGE_OPTIONS = REPORT_LANGUAGES.map((value) => ({value, label: LANGUAGES[value]}));

/** What the next report is of, and in which language. */
const ReportChoices = ({jobs, jobIds, pick, language, setLanguage}) => {
  const {t} = useTranslation();
  const [picking, setPicking] = useState(false);
  const close = () => setPicking(false);

  return (
    <>
      <Row equal>
        <PickerButton
          label={t('reports.jobs')}
          text={describeJobs(t, jobIds, jobs)}
          disabled={jobs.length === 0}
          onPress={() => setPicking(true)}
        />
        <Select
          label={t('reports.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </Row>
      {picking ? (
        <SheetModal
          flush
          title={t('reports.jobs')}
          onClose={close}
          footer={<Button title={t('common.done')} onPress={close} />}>
          {jobs.map((job) => (
            <SwitchRow
              key={job.id}
              title={job.name}
              subtitle={t('point.count', {count: job.pointCount})}
              value={jobIds.includes(job.id)}
              onChange={() => pick(toggled(jobIds, job.id))}
            />
          ))}
        </SheetModal>
      ) : null}
    </>
  );
};

export default ReportChoices;
