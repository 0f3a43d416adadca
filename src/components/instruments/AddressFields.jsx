import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '../../css/layoutStyles.js';
import {NumberField, Row, TextField} from '../index.js';

const AddressFields = () => {
  const {t} = useTranslation();
  return (
    <Row top>
      <View style={layoutStyles.grow}>
        <TextField name="host" label={t('link.host')} inputMode="url" autoCapitalize="none" />
      </View>
      <View style={styles.port}>
        <NumberField name="port" label={t('link.port')} keyboardType="number-pad" />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({port: {width: 96}});

export default AddressFields;
