import {Fragment} from 'react';

const Facts = ({facts}) => (
  <dl>
    {Object.entries(facts).map(([term, value]) => (
      <Fragment key={term}>
        <dt>{term}</dt>
        <dd>{value}</dd>
      </Fragment>
    ))}
  </dl>
);

export default Facts;
