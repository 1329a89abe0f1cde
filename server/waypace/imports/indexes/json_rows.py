from collections.abc import Callable
from typing import Any

from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import from_json

from waypace.imports.errors import FileRefusedError
from waypace.imports.indexes.reader import IndexRow, OpenFile
from waypace.imports.stages.zip_members import read_content

# The parser's memory grows with the number of values, which the size limit barely bounds.
MAX_JSON_VALUE_COUNT = 2_000_000


class VendorModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


def parse_json(content: bytes) -> Any:
    if content.count(b",") > MAX_JSON_VALUE_COUNT:
        raise FileRefusedError("file_too_large", f"the JSON has over {MAX_JSON_VALUE_COUNT} values")
    try:
        return from_json(content.decode("utf-8-sig"))
    except UnicodeDecodeError as error:
        raise FileRefusedError("index_encoding", f"the JSON is not UTF-8: {error}") from error
    except ValueError as error:
        raise FileRefusedError("unreadable", f"the JSON is invalid: {error}") from error


def read_json(open_file: OpenFile) -> Any:
    with open_file() as stream:
        return parse_json(read_content(stream))


def convert_row(label: str, value: Any, build_row: Callable[[str, Any], IndexRow]) -> IndexRow:
    try:
        return build_row(label, value)
    except ValidationError as error:
        field_name = ".".join(map(str, error.errors()[0]["loc"]))
        return IndexRow(label=f"{label}: {field_name}", refusal_reason="unreadable_row")
