import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_CODE, MAX_NAME} from '../../survey/records/points.js';
import {Input, Row} from '../index.js';
import PoleHeightInput from './PoleHeightInput.jsx';

const Word = (props) => (
  <View style={styles.word}>
    <Input compact selectTextOnFocus autoCapitalize="characters" {...props} />
  </View>
);

/** Name, code and pole height, in the columns of the live coordinates above them. */
const ShotInputs = ({name, onNameChange, code, onCodeChange}) => {
  const {t} = useTranslation();
  return (
    <Row top>
      <Word
        label={t('point.name')}
        maxLength={MAX_NAME}
        value={name}
        onChangeText={onNameChange}
        error={!name.trim() && t('form.required')}
      />
      <Word label={t('point.code')} maxLength={MAX_CODE} value={code} onChangeText={onCodeChange} />
      <View style={styles.height}>
        <PoleHeightInput />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({word: {flex: 4}, height: {flex: 3}});

export default ShotInputs;
