export { showFieldErrors } from './field-errors';
export { FormDateField } from './form-date-field';
export { FormTextField } from './form-text-field';
export { ReasonFormSheet, type ReasonFormText } from './reason-form-sheet';
export {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  optionalPhoneSchema,
} from './text-schemas';
export { UnsavedChangesGuard } from './unsaved-changes-guard';
export { useFormDraft } from './use-form-draft';
export { useInvalidFormToast } from './use-invalid-form-toast';
