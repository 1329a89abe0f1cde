import datetime

from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import UserId
from waypace.kit.database import Base


class NutritionDay(Base):
    __tablename__ = "nutrition_days"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    calories_in: Mapped[int]
    calories_out: Mapped[int]
