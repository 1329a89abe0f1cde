import {Notice} from '../Notice';

/** A failed submission that is not the fault of one field. */
export function FormError({message}: {message: string | undefined}) {
  return message ? <Notice icon="alert-circle-outline" tone="warning" message={message} /> : null;
}
