import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {applyReading} from '../../survey/gridFinder.js';
import {formatMetres} from '../../utils/format.js';

const EXAMPLES = 5;

/** What the user is asked between the preview and the import. */
export const useImportQuestions = () => {
  const {t} = useTranslation();
  const {chooseOrCancel, confirm} = useDialogs();

  /** Northings and eastings can be of one size, so only a header in words settles which is which. */
  const confirmAxes = async ({kind, listing, settings}) => {
    if (kind !== 'csv' || settings.layout.geographic || settings.layout.axesNamed) return true;
    const {name, n, e} = applyReading(listing.points[0], settings);
    return confirm({
      icon: 'compass-outline',
      title: t('axisOrder.question'),
      message: t('axisOrder.example', {name, n: formatMetres(n), e: formatMetres(e)}),
      confirmLabel: t('axisOrder.right'),
    });
  };

  /** One answer for every duplicate name, or null to call the import off. */
  const choosePolicy = async ({names, replaceable}) => {
    if (names.length === 0) return 'rename';
    const examples = names.slice(0, EXAMPLES).join(', ') + (names.length > EXAMPLES ? ', …' : '');
    const partly = replaceable > 0 && replaceable < names.length;
    return chooseOrCancel({
      tone: 'warning',
      icon: 'copy-outline',
      title: t('duplicateNames.title', {count: names.length}),
      message: [
        examples,
        t('duplicateNames.message', {name: names[0]}),
        partly && t('duplicateNames.partly', {count: replaceable}),
      ]
        .filter(Boolean)
        .join('\n'),
      choices: [
        {value: 'rename', label: t('duplicateNames.rename')},
        {value: 'skip', label: t('duplicateNames.skip'), variant: 'tinted'},
        replaceable > 0 && {
          value: 'overwrite',
          label: t('duplicateNames.overwrite'),
          variant: 'danger',
        },
      ].filter(Boolean),
    });
  };

  return {confirmAxes, choosePolicy};
};
