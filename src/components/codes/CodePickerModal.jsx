import {useTranslation} from 'react-i18next';
import {useJobCodes} from '../../hooks/codes/useCodes.js';
import {SheetModal} from '../index.js';
import CodeBrowser from './CodeBrowser.jsx';

const CodePickerModal = ({onChange, onClose}) => {
  const {t} = useTranslation();

  const handlePress = ({code}) => {
    onClose();
    onChange(code);
  };

  return (
    <SheetModal tall title={t('codes.choose')} onClose={onClose}>
      <CodeBrowser codes={useJobCodes().codes} onPress={handlePress} />
    </SheetModal>
  );
};

export default CodePickerModal;
