import type {Plan} from '../../domain/plans/plan';
export function CustomSessionForm(_: {plan: Plan; initialDate?: string}) {
  return null;
}
