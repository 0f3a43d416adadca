import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from './Button.jsx';

/** Cards in a scrolling page, `step` at a time. */
const ShowMore = ({items, renderItem, step = 20}) => {
  const {t} = useTranslation();
  const [shown, setShown] = useState(step);
  const left = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {left > 0 ? (
        <Button
          variant="ghost"
          title={t('common.showMore', {left})}
          onPress={() => setShown(shown + step)}
        />
      ) : null}
    </>
  );
};

export default ShowMore;
