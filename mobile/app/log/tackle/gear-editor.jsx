import { GEAR_KINDS } from '@grassline/rules/validation';
import BoundField from '../../../components/ui/BoundField.jsx';
import Card from '../../../components/ui/Card.jsx';
import FieldFrame from '../../../components/ui/FieldFrame.jsx';
import Segments from '../../../components/ui/Segments.jsx';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import RecordForm from '../record-form.jsx';
import RecordGate from '../record-gate.jsx';

const KIND_OPTIONS = Object.entries(GEAR_KINDS).map(([value, label]) => ({ value, label }));

const GearForm = ({ original }) => {
  const form = useRecordForm('gear', original, {
    name: original?.name ?? '',
    kind: original?.kind ?? 'lure',
  });
  return (
    <RecordForm form={form} offersDelete>
      <Card>
        <BoundField
          control={form.control}
          name="name"
          label="Name"
          icon="briefcase-outline"
          placeholder="Such as gold spoon, ¼ oz"
          autoFocus={!original}
        />
        <FieldFrame label="Kind" error={form.problems.kind}>
          <Segments
            label="Kind"
            options={KIND_OPTIONS}
            value={form.values.kind}
            onChange={(kind) => form.change({ kind })}
          />
        </FieldFrame>
      </Card>
    </RecordForm>
  );
};

const GearEditor = ({ route }) => (
  <RecordGate kind="gear" id={route.params?.gearId} isForm>
    {(original) => <GearForm original={original} />}
  </RecordGate>
);

export default GearEditor;
