import {Card} from '../../components/Card';
import {GuessedSportNotice, isSportGuessed} from '../../components/workout/GuessedSportNotice';
import type {Workout} from '../../domain/workout';

export function GuessedSportCard({workout}: {workout: Workout}) {
  return (
    isSportGuessed(workout) && (
      <Card>
        <GuessedSportNotice workout={workout} />
      </Card>
    )
  );
}
