from uuid import uuid4

from waypace.records.models import BestEffort
from waypace.records.predictions import predict_races


def predict_from(durations_s):
    efforts = [
        BestEffort(workout_id=uuid4(), race_distance=race_distance, duration_s=duration_s)
        for race_distance, duration_s in durations_s.items()
    ]
    return {prediction.race_distance: prediction for prediction in predict_races(efforts)}


def test_5k_in_25_minutes_predicts_10k_in_52_07():
    assert round(predict_from({"5k": 1_500})["10k"].duration_s) == 3_127


def test_the_marathon_is_a_range():
    marathon = predict_from({"half": 7_200})["marathon"]

    assert round(marathon.duration_s) == 15_012
    assert round(marathon.max_duration_s) == 15_978


def test_the_strongest_effort_is_the_reference():
    assert round(predict_from({"5k": 1_500, "10k": 3_600})["10k"].duration_s) == 3_127


def test_a_fast_kilometre_does_not_override_a_5k():
    assert predict_from({"1k": 200, "5k": 1_500})["5k"].duration_s == 1_500


def test_a_beginner_gets_a_prediction_from_one_kilometre():
    assert round(predict_from({"1k": 400})["5k"].duration_s) == 2_203
