import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit/array/uniq';
import Notice from '../../components/ui/Notice.jsx';
import { KINDS } from './kinds.js';

/** Says why the server would not take a record, and leads to its editor. */
const RejectionNotice = ({ kind, record: { id, problems } }) => {
  const navigation = useNavigation();
  const { noun, editor, param } = KINDS[kind];
  return (
    problems && (
      <Notice
        kind="error"
        lead={`Correct this ${noun} so that it can sync.`}
        text={`${uniq(Object.values(problems)).join('. ')}.`}
        onPress={() => navigation.navigate(editor, { [param]: id })}
      />
    )
  );
};

export default RejectionNotice;
