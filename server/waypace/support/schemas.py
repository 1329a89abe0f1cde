from typing import Annotated, Literal

from pydantic import Field

from waypace.kit.schemas import ApiModel, UserText

DeviceDetail = Annotated[UserText, Field(max_length=200)]


class SupportMessageRequest(ApiModel):
    topic: Literal["recording", "sync", "premium", "account", "other"]
    message: Annotated[UserText, Field(min_length=1, max_length=4000)]
    app_version: DeviceDetail
    model_name: DeviceDetail
    operating_system: DeviceDetail
