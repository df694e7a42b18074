"""Serves the preview's base map."""

from fastapi import APIRouter
from fastapi.responses import FileResponse

from dev.preview_map import ensure_preview_map
from sawa.routes.dependencies import RuntimeDep

router = APIRouter()


@router.get("/map")
def get_preview_map(runtime: RuntimeDep) -> FileResponse:
    # Revalidated on each load, since an import changes the map behind this URL.
    headers = {"Cache-Control": "no-cache"}
    return FileResponse(
        ensure_preview_map(runtime), media_type="application/geo+json", headers=headers
    )
