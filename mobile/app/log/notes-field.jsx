import BoundField from '../../components/ui/BoundField.jsx';
import FormPart from './form-part.jsx';

const NotesField = ({ form, placeholder }) => (
  <FormPart field="notes">
    <BoundField
      control={form.control}
      name="notes"
      label="Notes"
      placeholder={placeholder}
      multiline
    />
  </FormPart>
);

export default NotesField;
