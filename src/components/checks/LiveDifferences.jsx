import {useLivePosition} from '../../hooks/useLivePosition.js';
import {differencesFrom} from '../../survey/checks/checkShot.js';
import Differences from './Differences.jsx';

const LiveDifferences = ({known}) => {
  const position = useLivePosition();
  return <Differences deltas={position && known && differencesFrom(known, position)} />;
};

export default LiveDifferences;
