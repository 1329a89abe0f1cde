import type {Form} from '../../hooks/useForm';
import {Button, type ButtonProps} from '../Button';
import {FormError} from './FormError';

/** The submit button of `form`, under the reason why its last submission failed. */
export function SubmitControls<Values>({
  form,
  ...buttonProps
}: {form: Form<Values>} & Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'isDisabled'>) {
  return (
    <>
      <FormError message={form.formError} />
      <Button {...buttonProps} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
