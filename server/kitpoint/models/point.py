from sqlalchemy import CheckConstraint, Double
from sqlalchemy.orm import Mapped, mapped_column

from kitpoint.models.base import Activatable, Base, UuidPrimaryKey, create_search_column


class Point(UuidPrimaryKey, Activatable, Base):
    """A collection point: a place that holds stock and hands it out."""

    __tablename__ = "points"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90", name="lat_range"),
        CheckConstraint("lng BETWEEN -180 AND 180", name="lng_range"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinates_are_paired"),
    )

    name: Mapped[str]
    code: Mapped[str] = mapped_column(unique=True)
    lat: Mapped[float | None] = mapped_column(Double)
    lng: Mapped[float | None] = mapped_column(Double)
    search_text: Mapped[str] = create_search_column("name", "code")
