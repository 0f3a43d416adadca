import {useTranslation} from 'react-i18next';
import {useSessions} from '../../hooks/checks/useSessions.js';
import {formatMillimetres} from '../../utils/format.js';
import {Button, Card, DetailRow, Table, Text} from '../index.js';

const pair = (h, v) => `${formatMillimetres(h)} / ${formatMillimetres(v)} mm`;

/** A point's repeated observations, each against the result. */
const SessionsCard = ({point}) => {
  const {t} = useTranslation();
  const {summary, editable, removeOne} = useSessions(point);
  const {sessions, spreadHM, spreadVM, sigmaHM, sigmaVM} = summary;
  const columns = [
    {title: t('control.session'), text: (session) => sessions.indexOf(session) + 1},
    ...['dN', 'dE', 'dH'].map((part) => ({
      title: `${t(`coordinate.${part}`)} mm`,
      text: (session) => formatMillimetres(session[part]),
    })),
  ];
  return (
    <Card>
      <Text variant="strong">{t(point.useMean ? 'control.mean' : 'control.first')}</Text>
      <Table label={t('control.sessions')} columns={columns} rows={sessions} />
      <DetailRow label={t('control.spread')} value={pair(spreadHM, spreadVM)} />
      <DetailRow label={t('control.sigma')} value={pair(sigmaHM, sigmaVM)} />
      {editable ? <Button variant="ghost" title={t('control.remove')} onPress={removeOne} /> : null}
    </Card>
  );
};

export default SessionsCard;
