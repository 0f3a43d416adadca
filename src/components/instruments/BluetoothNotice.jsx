import {useTranslation} from 'react-i18next';
import {Button, Card, Hint, IconDisc, Stack, Subheading} from '../index.js';

const REMEDIES = {
  denied: ['requestAccess', 'openAppSettings'],
  blocked: ['openAppSettings'],
  off: ['turnOn'],
  unavailable: [],
};

/** Why no Bluetooth device can be listed, and the buttons that change it. */
const BluetoothNotice = ({access, onRemedy}) => {
  const {t} = useTranslation();
  return (
    <Card>
      <Stack centred gap="sm">
        <IconDisc name="bluetooth" tone="info" size={56} />
        <Subheading variant="heading" align="center">
          {t(`bluetooth.${access}.title`)}
        </Subheading>
        <Hint align="center">{t(`bluetooth.${access}.message`)}</Hint>
      </Stack>
      {REMEDIES[access].map((remedy, index) => (
        <Button
          key={remedy}
          title={t(`bluetooth.${remedy}`)}
          variant={index === 0 ? 'primary' : 'ghost'}
          onPress={() => onRemedy(remedy)}
        />
      ))}
    </Card>
  );
};

export default BluetoothNotice;
