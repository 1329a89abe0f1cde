import asyncio
import gzip
from uuid import UUID

from fastapi import APIRouter, Request, Response

from waypace.auth.dependencies import CurrentUser
from waypace.kit.dependencies import DbSession
from waypace.kit.errors import NotFoundError
from waypace.tracks.schemas import Track
from waypace.tracks.storage import load_gzipped_track
from waypace.workouts.queries import get_own_workout

router = APIRouter(prefix="/workouts", tags=["workouts"])


async def _build_gzipped_json_response(request: Request, gzipped_json: bytes) -> Response:
    headers = {"Content-Type": "application/json", "Vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        return Response(gzipped_json, headers=headers | {"Content-Encoding": "gzip"})
    return Response(await asyncio.to_thread(gzip.decompress, gzipped_json), headers=headers)


@router.get("/{workout_id}/track", response_model=Track)
async def get_workout_track(
    workout_id: UUID, request: Request, user: CurrentUser, db_session: DbSession
) -> Response:
    workout = await get_own_workout(db_session, workout_id=workout_id, user_id=user.id)
    gzipped_json = await load_gzipped_track(db_session, workout.id)
    if gzipped_json is None:
        raise NotFoundError(f"workout {workout_id} has no track")
    return await _build_gzipped_json_response(request, gzipped_json)
