import { ActivityIndicator } from 'react-native';
import { useColors } from '../../hooks/useTheme.js';
import ListRow from './ListRow.jsx';

/** A ListRow that starts something slow, and spins while `isBusy`. */
const TaskRow = ({ isBusy, ...row }) => {
  const { link } = useColors();
  const spinner = isBusy ? <ActivityIndicator aria-hidden color={link} /> : undefined;
  return <ListRow aria-busy={isBusy} trailing={spinner} {...row} />;
};

export default TaskRow;
