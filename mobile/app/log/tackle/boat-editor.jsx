import BoundField from '../../../components/ui/BoundField.jsx';
import Card from '../../../components/ui/Card.jsx';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import RecordForm from '../record-form.jsx';
import RecordGate from '../record-gate.jsx';

const BoatForm = ({ original }) => {
  const form = useRecordForm('boats', original, {
    name: original?.name ?? '',
    length_ft: `${original?.length_ft ?? ''}`,
  });
  return (
    <RecordForm form={form} offersDelete>
      <Card>
        <BoundField
          control={form.control}
          name="name"
          label="Name"
          icon="boat-outline"
          autoCapitalize="words"
          autoFocus={!original}
        />
        <BoundField
          control={form.control}
          name="length_ft"
          label="Length in feet"
          icon="resize-outline"
          placeholder="Optional"
          inputMode="decimal"
        />
      </Card>
    </RecordForm>
  );
};

const BoatEditor = ({ route }) => (
  <RecordGate kind="boats" id={route.params?.boatId} isForm>
    {(original) => <BoatForm original={original} />}
  </RecordGate>
);

export default BoatEditor;
