from uuid import UUID

from sqlalchemy import REAL, Computed, Double, ForeignKey, Index, false, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import CreatedAt, JsonDocument, UserId
from waypace.kit.database import Base
from waypace.kit.schemas import Privacy
from waypace.routes.schemas import RouteGeometry


class Route(Base):
    __tablename__ = "routes"
    __table_args__ = (
        Index(
            "ix_routes_start_vector",
            text("cube(start_vector)"),
            postgresql_using="gist",
            postgresql_where=text("privacy <> 'private'"),
        ),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_where=text("privacy <> 'private'"),
        ),
        Index(None, "needs_description", postgresql_where=text("needs_description")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UserId] = mapped_column(index=True)
    name: Mapped[str]
    privacy: Mapped[Privacy] = mapped_column(server_default="private")
    # Null while the route has no link.
    share_token: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]

    # What other users get. It is already redacted, so searches can read these columns.
    polyline: Mapped[str]
    distance_m: Mapped[float]
    elev_gain_m: Mapped[float | None]
    elevation_profile_m: Mapped[list[float] | None] = mapped_column(ARRAY(REAL))
    start_lat: Mapped[float]
    start_lng: Mapped[float]
    start_place_name: Mapped[str | None]
    # A new privacy zone has cut the polyline; a job restores the elevation and the place name.
    needs_description: Mapped[bool] = mapped_column(server_default=false())

    # What the owner gets. Null while the columns above hold the whole route.
    whole_geometry: Mapped[RouteGeometry | None] = mapped_column(JsonDocument(RouteGeometry))
    is_from_workout: Mapped[bool] = mapped_column(server_default=false())
    is_generated_loop: Mapped[bool] = mapped_column(server_default=false())
    is_shared_whole: Mapped[bool] = mapped_column(server_default=false())
    # Selects the point at which a generated loop starts for other users.
    shared_start_fraction: Mapped[float] = mapped_column(server_default=func.random())

    # The start as a point on the unit sphere, where no meridian or pole is a special case.
    start_vector: Mapped[list[float]] = mapped_column(
        ARRAY(Double),
        Computed(
            "ARRAY[cosd(start_lat) * cosd(start_lng), cosd(start_lat) * sind(start_lng), "
            "sind(start_lat)]",
            persisted=True,
        ),
        deferred=True,
    )
    search_text: Mapped[str] = mapped_column(
        Computed(
            "normalize_search_text(name || ' ' || coalesce(start_place_name, ''))", persisted=True
        ),
        deferred=True,
    )

    @property
    def is_shared(self) -> bool:
        return self.privacy != "private" or self.share_token is not None

    def get_geometry(self, viewer_id: UUID | None) -> RouteGeometry:
        if viewer_id == self.owner_id and self.whole_geometry is not None:
            return self.whole_geometry
        return RouteGeometry.model_validate(self)

    def set_shared_geometry(self, geometry: RouteGeometry) -> None:
        for name, value in geometry:
            setattr(self, name, value)


class SavedRoute(Base):
    __tablename__ = "saved_routes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    route_id: Mapped[UUID] = mapped_column(
        ForeignKey("routes.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # The link through which the route was saved. It gives access until the owner revokes it.
    share_token: Mapped[str | None]
    created_at: Mapped[CreatedAt]
