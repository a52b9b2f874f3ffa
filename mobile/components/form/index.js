export { Check } from "./Check";
export { ClockInput } from "./ClockInput";
export { Field } from "./Field";
export {
  bound,
  CheckField,
  ChipsField,
  DateField,
  DateTimeField,
  NumberField,
  PasscodeField,
  SelectField,
  TextField,
  TimeField,
} from "./fields";
export { Form, FormProblem, SubmitButton } from "./Form";
export { ImageField, ImageSlot } from "./ImageField";
export { namedOptions } from "./options";
export { Select } from "./Select";
export { NumberBox } from "./NumberBox";
