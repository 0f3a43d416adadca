import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Section, Text} from '../index.js';

const STEP = 20;

/** A titled group of the Sync screen, which shows its items a few at a time. Nothing if it has none. */
const WorkSection = ({title, hint, items, renderItem, children}) => {
  const {t} = useTranslation();
  const [shown, setShown] = useState(STEP);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Text variant="small" tone="muted">
        {hint}
      </Text>
      {children}
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown ? (
        <Button
          variant="ghost"
          title={t('syncWork.showMore', {left: items.length - shown})}
          onPress={() => setShown(shown + STEP)}
        />
      ) : null}
    </Section>
  );
};

export default WorkSection;
