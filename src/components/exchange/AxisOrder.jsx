import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../index.js';

/** `value` is true where the easting comes first. */
const AxisOrder = (props) => {
  const {t} = useTranslation();
  const options = [
    {value: false, label: t('axisOrder.northFirst')},
    {value: true, label: t('axisOrder.eastFirst')},
  ];
  return <ChipGroup label={t('axisOrder.label')} options={options} {...props} />;
};

export default AxisOrder;
