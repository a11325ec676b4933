export * from './DateFields';
export * from './NumberField';
export * from './SelectField';
export * from './ReasonField';
