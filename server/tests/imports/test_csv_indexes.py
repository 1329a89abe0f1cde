import pytest

from tests.imports.activity_files import build_gpx
from tests.imports.archives import STRAVA_HEADER, build_strava_row, read_archive

STRAVA_INDEX = (
    STRAVA_HEADER + "101,2026-05-04 07:00:00,Töölö,Run,,1800,5.40,,,1800.0,1800.0,5400.5\n"
)
TRANSLATED_HEADER = "ID,Date,Nom,Type,Texte,Temps écoulé,Distance,Trajet,Matériel,Fichier\n"
RUNKEEPER_HEADER = "Date,Type,Route Name,Distance (mi),Duration,Climb (ft),Notes,GPX File\n"


def read_strava_row(content, **row_options):
    row = build_strava_row(path="activities/1.gpx", **row_options)
    return read_archive({"activities.csv": STRAVA_HEADER + row, "activities/1.gpx": content})


@pytest.mark.parametrize(
    "index",
    [
        pytest.param(STRAVA_INDEX.replace("101,", "101.0,"), id="decimal id"),
        pytest.param(STRAVA_INDEX.replace(",", ";").replace(".", ","), id="semicolons"),
        pytest.param(STRAVA_INDEX.replace(",", "\t"), id="tabs"),
        pytest.param(STRAVA_INDEX.replace("5400.5", '"5,400.5"'), id="thousands"),
        pytest.param(STRAVA_INDEX.replace("5.40,", "5.40E+00,"), id="exponent in kilometres"),
        pytest.param(STRAVA_INDEX.replace("5400.5", "5.4005E+03"), id="exponent in metres"),
        pytest.param(STRAVA_INDEX.replace("2026-05-04 07:00:00", "04.05.2026 07:00"), id="date"),
        pytest.param(STRAVA_INDEX.replace("Time,Distance\n", "Time,Distance.1\n"), id="header"),
        pytest.param(
            "\n".join(",".join(line.split(",")[::-1]) for line in STRAVA_INDEX.splitlines()),
            id="reversed columns",
        ),
        pytest.param("\ufeffMy runs,,\r\n\r\n" + STRAVA_INDEX + ",,,\r\n", id="title and gaps"),
    ],
)
def test_an_index_saved_by_a_spreadsheet_gives_the_same_workout(index):
    [workout] = read_archive({"activities.csv": index})

    assert (workout.title, workout.distance_m, workout.moving_s) == ("Töölö", 5400.5, 1800)
    assert workout.start_at.isoformat() == "2026-05-04T07:00:00+00:00"


@pytest.mark.parametrize(
    ("index", "expected_reason"),
    [
        (STRAVA_INDEX.encode("cp1252"), "index_encoding"),
        (STRAVA_INDEX.replace("2026-05-04 07:00:00", "5/4/2026 7:00"), "ambiguous_date"),
        (STRAVA_INDEX.replace("2026-05-04 07:00:00", "46146.29"), "unreadable_date"),
        (STRAVA_INDEX.replace(",", ";").replace("5400.5", "5.400"), "ambiguous_number"),
        (STRAVA_INDEX.replace("5400.5", "#VALUE!"), "unreadable_row"),
        (STRAVA_INDEX.replace("Activity Type", "Sport"), "unreadable_index"),
    ],
)
def test_an_ambiguous_index_names_the_cause(index, expected_reason):
    assert read_archive({"activities.csv": index}) == [expected_reason]


def test_one_unambiguous_date_settles_the_order_of_the_others():
    rows = build_strava_row(date="04/05/2026 07:00") + build_strava_row(date="25/04/2026 07:00")

    workouts = read_archive({"activities.csv": STRAVA_HEADER + rows})

    assert [workout.start_at.month for workout in workouts] == [5, 4]


@pytest.mark.parametrize(
    ("date", "sport"),
    [
        ("4 mai 2026, 19:00:00", "Vélo"),
        ("4 may 2026, 19:00:00", "Bicicleta"),
        ("4 de mai. de 2026, 19:00:00", "Pedalada"),
        ("4 mag 2026, 19:00:00", "Ciclismo"),
        ("4 mei 2026, 19:00:00", "Fietsrit"),
        ("4 мая 2026 г., 19:00:00", "Заезд"),  # noqa: RUF001
        ("2026/05/04 19:00:00", "ライド"),
        ("2026年5月4日 下午7:00:00", "骑行"),
        ("May 4, 2026, 7:00:00\u202fPM", "Ride"),
    ],
)
def test_a_translated_row_is_read(date, sport):
    row = f'1,"{date}",Marché,{sport},,1200,"5,40",false,,\n'

    [workout] = read_archive({"activities.csv": TRANSLATED_HEADER + row})

    assert workout.start_at.isoformat() == "2026-05-04T19:00:00+00:00"
    assert (workout.activity_type_id, workout.distance_m) == (4, 5400)


def test_a_rows_totals_win_over_its_files():
    [workout] = read_strava_row(build_gpx(), distance_m=2500)

    assert workout.distance_m == 2500


def test_a_cropped_activity_counts_only_its_part_of_the_file():
    [workout] = read_strava_row(
        build_gpx(extensions="<hr>150</hr>"),
        date="May 4, 2026, 7:01:00 AM",
        elapsed_s=300,
        distance_m=1200,
    )

    assert (workout.start_at.minute, workout.duration_s) == (1, 300)
    assert workout.hr_histogram == {"150": 300}


@pytest.mark.parametrize(
    ("index_sport", "file_sport", "expected_id"),
    [("Run", "treadmill", 6), ("Trail Run", "running", 5), ("Ride", "running", 4)],
)
def test_a_rows_sport_wins_unless_the_file_narrows_it(index_sport, file_sport, expected_id):
    [workout] = read_strava_row(build_gpx(sport=file_sport), sport=index_sport)

    assert workout.activity_type_id == expected_id


@pytest.mark.parametrize("content", [b"", b"hello", b"\x1f\x8bbroken"])
def test_a_row_with_an_unusable_file_is_a_workout(content):
    [workout] = read_strava_row(content)

    assert (workout.title, workout.distance_m) == ("Park loop", 2400)


def test_a_row_that_was_stopped_days_late_keeps_its_moving_time():
    [workout] = read_archive({"activities.csv": STRAVA_INDEX.replace(",1800,", ",300000,")})

    assert workout.duration_s == 1800


def test_runkeepers_imperial_units_are_converted():
    row = "2015-04-23 06:46:12,Running,Bay,5.00,1:02:03,100,,\n"

    [workout] = read_archive({"cardioActivities.csv": RUNKEEPER_HEADER + row})

    assert (workout.distance_m, workout.elev_gain_m, workout.moving_s) == (8046.7, 30.5, 3723)


def test_minutes_that_a_spreadsheet_took_for_hours_are_refused():
    row = "2015-04-23 06:46:12,Running,,3.02,26:42:00,,,\n"

    assert read_archive({"cardioActivities.csv": RUNKEEPER_HEADER + row}) == ["ambiguous_number"]
