import {Hint, Section, ShowMore} from '../index.js';

/** A titled group of the Sync screen, which shows its items a few at a time. Nothing if it has none. */
const WorkSection = ({title, hint, items, renderItem, children}) => {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Hint>{hint}</Hint>
      {children}
      <ShowMore items={items} renderItem={renderItem} />
    </Section>
  );
};

export default WorkSection;
