import {type FormikProps, type FormikValues, useFormik} from 'formik';
import type {AnyObjectSchema, Lazy} from 'yup';

import {getErrorBody} from '../core/apiError';
import {describeError, describeFieldError} from '../core/errorText';

interface FormOptions<Values> {
  initialValues: Values;
  validationSchema: AnyObjectSchema | Lazy<unknown> | (() => AnyObjectSchema);
  onSubmit(values: Values): Promise<unknown> | void;
}

interface TextFieldBinding {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

export interface Form<Values> extends FormikProps<Values> {
  /** Why the last submission failed, unless the reason belongs to a field. */
  formError: string | undefined;
  /** Errors appear after the first submission, and then follow each change. */
  getFieldError(name: keyof Values & string): string | undefined;
  bindTextField(name: keyof Values & string): TextFieldBinding;
}

/** Formik, with a 422 from the server shown under the field of the same name. */
export function useForm<Values extends FormikValues>({
  onSubmit,
  ...options
}: FormOptions<Values>): Form<Values> {
  const formik = useFormik<Values>({
    ...options,
    onSubmit: async (values, {setFieldError, setStatus}) => {
      setStatus(undefined);
      try {
        await onSubmit(values);
      } catch (error) {
        const fieldErrors =
          getErrorBody(error)?.fieldErrors.filter(({field}) => field in values) ?? [];
        fieldErrors.forEach(fieldError =>
          setFieldError(fieldError.field, describeFieldError(fieldError)),
        );
        setStatus(fieldErrors.length === 0 ? describeError(error) : undefined);
      }
    },
  });

  function getFieldError(name: string): string | undefined {
    return formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined;
  }

  return {
    ...formik,
    formError: formik.status,
    getFieldError,
    bindTextField: name => ({
      value: formik.values[name],
      error: getFieldError(name),
      onChangeText: text => formik.setFieldValue(name, text),
    }),
  };
}
