# SLOT: the feature owner replaces this file.
from fastapi import APIRouter

router = APIRouter(tags=["notifications"])
