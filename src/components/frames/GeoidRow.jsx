import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAccess} from '../../hooks/useAccess.js';
import {useAction} from '../../hooks/useAction.js';
import {formatSpacing, geoidExtent} from '../../utils/describeGeoid.js';
import {joinParts} from '../../utils/format.js';
import {ListRow, MenuButton} from '../index.js';

/** An installed grid. `shareWith` is the project that it may be copied to, if any. */
const GeoidRow = ({file, shareWith}) => {
  const {t} = useTranslation();
  const {geoids} = useServices();
  const {confirmDelete} = useDialogs();
  const {canEdit} = useAccess(file.projectId);

  const [handleShare] = useAction(() => geoids.share(file, shareWith));
  const [handleRemove] = useAction(async () => {
    const agreed = await confirmDelete({
      title: t('geoids.removeTitle', {name: file.name}),
      message: t(`geoids.removeMessage.${file.kind}`),
      confirmLabel: t('common.remove'),
    });
    if (agreed) await geoids.remove(file);
  });

  const home = t(file.projectId ? 'geoids.inProject' : 'geoids.onDevice');
  const canShare = shareWith && !file.projectId;
  const detail = joinParts(formatSpacing(file.spacing, file.lonSpacing), home);
  const items = [
    canShare && {icon: 'people', label: t('geoids.share'), onPress: handleShare},
    {icon: 'trash', tone: 'danger', label: t('common.remove'), onPress: handleRemove},
  ];
  return (
    <ListRow
      icon={file.projectId ? 'people' : 'phone-portrait'}
      title={file.name}
      subtitle={`${geoidExtent(file)}\n${detail}`}
      accessory={canEdit(file) ? <MenuButton name={file.name} items={items} /> : null}
    />
  );
};

export default GeoidRow;
