import {describeError} from '../../core/errorText';
import {Notice} from '../Notice';

/** A failed submission that is not the fault of one field. */
export function FormError({message}: {message: string | undefined}) {
  return message ? <Notice icon="alert-circle-outline" tone="warning" message={message} /> : null;
}

/** The error of a query or a mutation, if it has one. */
export function RequestError({error}: {error: Error | null}) {
  return error && <FormError message={describeError(error)} />;
}
