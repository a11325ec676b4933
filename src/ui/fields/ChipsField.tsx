import { Chips, type ChoosingProps } from '../Chips';
import { Field, type FieldProps } from './Field';

export function ChipsField<Value>(props: FieldProps & ChoosingProps<Value>) {
  return (
    <Field {...props}>
      <Chips {...props} />
    </Field>
  );
}
